import {useDispatch, useSelector} from 'react-redux';
import {saveProfile, selectProfile} from '~redux/reducers/companyProfileSlice';

/** `profile` is null until Onboarding or a restore has finished. */
const useCompanyProfile = () => {
  const dispatch = useDispatch();

  return {
    profile: useSelector(selectProfile),
    saveProfile: fields => dispatch(saveProfile(fields)),
  };
};

export default useCompanyProfile;
