/**
 * The API client's transport on a phone. React Native gzips a string body that is sent with
 * `Content-Encoding: gzip`, and its FormData reads a file part from a URI, also a data: URI.
 */
export const nativeTransport = {
  isGzipAutomatic: true,
  createFilePart: ({uri, name, type}) => ({uri, name, type}),
};
