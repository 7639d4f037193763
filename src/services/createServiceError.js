/** `code` is stable, so that a screen can map it to the user's words; `message` is technical. */
export const createServiceError = (code, message, details) =>
  Object.assign(new Error(message), {code, ...details});
