import {useDispatch, useSelector} from 'react-redux';
import {selectSettings, updateSettings} from '~redux/reducers/settingsSlice';

const useSettings = () => {
  const dispatch = useDispatch();

  return {
    settings: useSelector(selectSettings),
    saveSettings: changes => dispatch(updateSettings(changes)),
  };
};

export default useSettings;
