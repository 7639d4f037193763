export const createFakeSplash = () => {
  const splash = {
    isVisible: true,

    hide: async () => {
      splash.isVisible = false;
    },
  };
  return splash;
};
