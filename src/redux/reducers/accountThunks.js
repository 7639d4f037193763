import {RESEND_INTERVAL_SECONDS} from '~domain/backup/signIn';
import {createServiceError} from '~services/createServiceError';
import {
  clearAccount,
  endSession,
  expireSession,
  selectSessionStatus,
  startSession,
} from './backupSlice';

const ignoreError = () => {};

/**
 * Clears a token that has no session. It also runs at each launch, because the iOS keychain
 * outlives an uninstall.
 */
export const clearStaleToken =
  () =>
  async (dispatch, getState, {credentials}) => {
    if (selectSessionStatus(getState()) !== 'signedIn') {
      // No screen sends the token without a session, and the next launch tries again.
      await credentials.clearToken().catch(ignoreError);
    }
  };

/** Runs `request(api)`. A refused token expires the session and changes no other data. */
export const callApi =
  request =>
  async (dispatch, getState, {api, network}) => {
    if (!(await network.isOnline())) {
      throw createServiceError('offline', 'The device has no network connection');
    }
    try {
      return await request(api);
    } catch (error) {
      if (error.code === 'unauthorized') {
        dispatch(expireSession());
        await dispatch(clearStaleToken());
      }
      throw error;
    }
  };

/** Resolves, once `email` has a live code, to the seconds until another can be requested. */
export const requestSignInCode = email => async dispatch => {
  try {
    await dispatch(callApi(api => api.requestCode({email})));
    return RESEND_INTERVAL_SECONDS;
  } catch (error) {
    const {code, retryAfterSeconds} = error;
    const wasJustSent =
      code === 'rate_limited' && retryAfterSeconds && retryAfterSeconds <= RESEND_INTERVAL_SECONDS;
    if (!wasJustSent) {
      throw error;
    }
    return retryAfterSeconds;
  }
};

export const signIn =
  (email, code) =>
  async (dispatch, getState, {credentials}) => {
    const {token} = await dispatch(callApi(api => api.verifyCode({email, code})));
    await credentials.setToken(token);
    dispatch(startSession(email));
  };

export const signOut =
  () =>
  async (dispatch, getState, {api, credentials}) => {
    const token = await credentials.getToken().catch(ignoreError);
    dispatch(endSession());
    await dispatch(clearStaleToken());
    // Signing out works offline: a token that is not revoked expires on the server.
    await api.revokeToken(token).catch(ignoreError);
  };

export const deleteAccount = () => async dispatch => {
  await dispatch(callApi(api => api.deleteAccount()));
  dispatch(clearAccount());
  await dispatch(clearStaleToken());
};
