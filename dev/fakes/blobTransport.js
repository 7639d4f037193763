import {toByteArray} from 'base64-js';

/** The API client's transport in browsers and Node, whose FormData takes a Blob and not a URI. */
export const blobTransport = {
  isGzipAutomatic: false,
  createFilePart: ({uri, type}) => new Blob([toByteArray(uri.split(',')[1])], {type}),
};
