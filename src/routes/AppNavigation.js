import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import useEntitlementRefresh from '~hooks/useEntitlementRefresh';
import useReminderEvents from '~hooks/useReminderEvents';
import useReminderSync from '~hooks/useReminderSync';
import useStaleTokenCleanup from '~hooks/useStaleTokenCleanup';
import useTheme from '~hooks/useTheme';
import AppStack from './AppStack';

const AppNavigation = () => {
  const {scheme, colors} = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationRef = useNavigationContainerRef();
  useEntitlementRefresh();
  useStaleTokenCleanup();
  useReminderSync();
  useReminderEvents(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}>
      <AppStack />
    </NavigationContainer>
  );
};

export default AppNavigation;
