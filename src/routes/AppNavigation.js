import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import useStaleTokenCleanup from '~hooks/backup/useStaleTokenCleanup';
import useReminderEvents from '~hooks/reminders/useReminderEvents';
import useReminderSync from '~hooks/reminders/useReminderSync';
import useEntitlementRefresh from '~hooks/subscription/useEntitlementRefresh';
import useTheme from '~hooks/ui/useTheme';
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
