import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {selectSettings} from '~redux/reducers/settingsSlice';
import {themes} from '~theme';
import {ThemeContext} from './contexts';

const ThemeProvider = ({children}) => {
  const appearance = useSelector(state => selectSettings(state).appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export default ThemeProvider;
