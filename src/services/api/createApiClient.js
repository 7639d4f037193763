import axios from 'axios';
import {fromByteArray} from 'base64-js';
import {createServiceError} from '../createServiceError';
import {readEmptyBody, readImageBody, readJsonBody} from './responses';
import {sendRequest} from './sendRequest';

/** @typedef {import('./types').components['schemas']} Schemas */
/** @typedef {(fraction: number) => void} ProgressListener */

const LOGO_PATH_PATTERN = /^\/media\/logo\/[0-9a-f]{64}$/;

const buildAuthHeaders = token => (token ? {Authorization: `Bearer ${token}`} : {});

/**
 * Each method rejects with a service error whose `code` is 'offline', 'server_error' or the
 * contract's `ErrorCode` of a 4xx response. A 429 also has `retryAfterSeconds`.
 */
export const createApiClient = ({baseUrl, credentials, transport}) => {
  // No default Content-Type: with application/json, axios would serialize the logo's FormData.
  const http = axios.create({baseURL: baseUrl, allowAbsoluteUrls: false, validateStatus: null});

  const sendWithToken = async ({headers, ...request}) => {
    const authHeaders = buildAuthHeaders(await credentials.getToken());
    return sendRequest(http, {...request, headers: {...headers, ...authHeaders}});
  };

  return {
    /** @param {Schemas['CodeRequest']} data */
    requestCode: async data =>
      readEmptyBody(await sendRequest(http, {method: 'POST', url: '/auth/code', data})),

    /**
     * @param {Schemas['VerifyRequest']} data
     * @returns {Promise<Schemas['TokenResponse']>}
     */
    verifyCode: async data =>
      readJsonBody(await sendRequest(http, {method: 'POST', url: '/auth/verify', data})),

    /** Takes the token, so that a sign-out can clear the keychain without waiting for the server. */
    revokeToken: async token => {
      const headers = buildAuthHeaders(token);
      return readEmptyBody(
        await sendRequest(http, {method: 'DELETE', url: '/auth/token', headers}),
      );
    },

    deleteAccount: async () =>
      readEmptyBody(await sendWithToken({method: 'DELETE', url: '/account'})),

    /**
     * @param {Schemas['BackupRequest']} data
     * @param {ProgressListener} [onProgress]
     * @returns {Promise<Schemas['CreatedBackup']>}
     */
    createBackup: async (data, onProgress) => {
      const headers = transport.isGzipAutomatic ? {'Content-Encoding': 'gzip'} : {};
      return readJsonBody(
        await sendWithToken({method: 'POST', url: '/backups', data, headers, onProgress}),
      );
    },

    /** @returns {Promise<Schemas['BackupSummary'][]>} */
    listBackups: async () => readJsonBody(await sendWithToken({method: 'GET', url: '/backups'})),

    /**
     * @param {Schemas['BackupId']} id
     * @returns {Promise<Schemas['BackupPayload']>}
     */
    getBackup: async id =>
      readJsonBody(await sendWithToken({method: 'GET', url: `/backups/${id}`})),

    /**
     * @param {string} dataUri
     * @param {ProgressListener} [onProgress]
     * @returns {Promise<Schemas['LogoResponse']>}
     */
    uploadLogo: async (dataUri, onProgress) => {
      const type = dataUri.slice('data:'.length, dataUri.indexOf(';'));
      const data = new FormData();
      data.append('logo', await transport.createFilePart({uri: dataUri, name: 'logo', type}));
      return readJsonBody(
        await sendWithToken({method: 'PUT', url: '/media/logo', data, onProgress}),
      );
    },

    /**
     * @param {Schemas['LogoResponse']['logoRemoteUrl']} logoRemoteUrl
     * @returns {Promise<string>} a data: URI
     */
    getLogo: async logoRemoteUrl => {
      // The value comes from a payload, so it must not choose where the token is sent.
      if (!LOGO_PATH_PATTERN.test(logoRemoteUrl)) {
        throw createServiceError('not_found', `logoRemoteUrl must match ${LOGO_PATH_PATTERN}`);
      }
      const {type, bytes} = readImageBody(
        await sendWithToken({method: 'GET', url: logoRemoteUrl, responseType: 'arraybuffer'}),
      );
      return `data:${type};base64,${fromByteArray(bytes)}`;
    },
  };
};
