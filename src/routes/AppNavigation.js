import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import useEntitlementRefresh from '~hooks/useEntitlementRefresh';
import useTheme from '~hooks/useTheme';
import AppStack from './AppStack';

const AppNavigation = () => {
  const {scheme, colors} = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEntitlementRefresh();

  return (
    <NavigationContainer
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}>
      <AppStack />
    </NavigationContainer>
  );
};

export default AppNavigation;
