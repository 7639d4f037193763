/** A flag that stays set until the app is uninstalled. */
export const createStoredFlag = (storage, key) => ({
  isSet: async () => Boolean((await storage.getMany([key]))[key]),
  set: () => storage.setMany({[key]: 'true'}),
});
