/** Returns enqueue(operation), which runs `operation` once every earlier one has settled. */
export const createSerialQueue = () => {
  let lastOperation = Promise.resolve();

  return operation => {
    const result = lastOperation.then(() => operation());
    lastOperation = result.catch(() => {});
    return result;
  };
};
