export const runInParallel = (count, callback) =>
  Promise.all(Array.from({length: count}, (_value, index) => callback(index)));

export const runInSequence = async (count, callback) => {
  const results = [];
  for (let index = 0; index < count; index += 1) {
    results.push(await callback(index));
  }
  return results;
};
