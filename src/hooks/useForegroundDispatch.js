import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {subscribeToForeground} from '~utils/subscribeToForeground';

/** Dispatches `createAction()` on mount and each time the app returns to the foreground. */
const useForegroundDispatch = createAction => {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(createAction());
    return subscribeToForeground(() => dispatch(createAction()));
  }, [dispatch, createAction]);
};

export default useForegroundDispatch;
