import {useDispatch, useSelector} from 'react-redux';
import {saveProfile, selectProfile} from '~redux/reducers/companySlice';

/** `profile` is null until Onboarding or a restore has finished. */
const useCompany = () => {
  const dispatch = useDispatch();

  return {
    profile: useSelector(selectProfile),
    saveProfile: fields => dispatch(saveProfile(fields)),
  };
};

export default useCompany;
