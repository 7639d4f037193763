import {useDispatch} from 'react-redux';
import {createBid} from '~redux/reducers/bidThunks';

/** Returns createBid(fields), which returns the id of the new draft. */
const useCreateBid = () => {
  const dispatch = useDispatch();
  return fields => dispatch(createBid(fields));
};

export default useCreateBid;
