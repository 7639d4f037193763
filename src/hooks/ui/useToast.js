import {useContext} from 'react';
import {ToastContext} from '~providers/contexts';

/** Returns showToast(message, tone), where `tone` is 'success' (the default) or 'error'. */
const useToast = () => useContext(ToastContext);

export default useToast;
