import {useState} from 'react';
import {useDispatch} from 'react-redux';
import useCountdown from '~hooks/ui/useCountdown';
import {requestSignInCode, signIn} from '~redux/reducers/accountThunks';
import useAccount from './useAccount';

/** `step` is 'email' or 'code'. An expired session starts at 'code', before any code is sent. */
const useSignIn = () => {
  const dispatch = useDispatch();
  const account = useAccount();
  const [resendWaitSeconds, startResendCountdown] = useCountdown();
  const [flow, setFlow] = useState({
    step: account.sessionStatus === 'expired' ? 'code' : 'email',
    email: account.email,
    isCodeSent: false,
  });
  const [request, setRequest] = useState({pendingAction: null, error: null});

  const runRequest = async (action, sendRequest) => {
    if (request.pendingAction) {
      return;
    }
    setRequest({pendingAction: action, error: null});
    try {
      await sendRequest();
      setRequest({pendingAction: null, error: null});
    } catch (error) {
      // The error states its own, longer wait.
      if (error.retryAfterSeconds) {
        startResendCountdown(0);
      }
      setRequest({pendingAction: null, error});
    }
  };

  const sendCode = email =>
    runRequest('send', async () => {
      startResendCountdown(await dispatch(requestSignInCode(email)));
      setFlow({step: 'code', email, isCodeSent: true});
    });

  const clearError = () => setRequest(current => ({...current, error: null}));

  return {
    ...flow,
    ...request,
    resendWaitSeconds,
    sendCode,
    verifyCode: code => runRequest('verify', () => dispatch(signIn(flow.email, code))),
    clearError,
    changeEmail: () => {
      clearError();
      setFlow({...flow, step: 'email'});
    },
  };
};

export default useSignIn;
