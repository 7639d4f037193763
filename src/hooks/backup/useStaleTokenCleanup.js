import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {clearStaleToken} from '~redux/reducers/accountThunks';

/** Call it only after the stored data has loaded: until then, every phone looks signed out. */
const useStaleTokenCleanup = () => {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(clearStaleToken());
  }, [dispatch]);
};

export default useStaleTokenCleanup;
