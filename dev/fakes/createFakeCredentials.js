export const createFakeCredentials = () => {
  const credentials = {
    token: null,

    getToken: async () => credentials.token,

    setToken: async token => {
      if (!token) {
        throw new Error('The keychain rejects an empty token.');
      }
      credentials.token = token;
    },

    clearToken: async () => {
      credentials.token = null;
    },
  };
  return credentials;
};
