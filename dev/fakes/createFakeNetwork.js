export const createFakeNetwork = () => {
  const network = {
    isConnected: true,

    isOnline: async () => network.isConnected,
  };
  return network;
};
