export const formatLogoUrl = hash => `/media/logo/${hash}`;

/** `logoRemoteUrl` is any JSON value. Returns null unless it is a path from formatLogoUrl. */
export const parseLogoHash = logoRemoteUrl => {
  if (typeof logoRemoteUrl !== 'string') {
    return null;
  }
  return logoRemoteUrl.match(/^\/media\/logo\/([0-9a-f]{64})$/)?.[1] ?? null;
};
