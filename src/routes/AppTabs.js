import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import BidsScreen from '~screens/bids/BidsScreen';
import QuickBidScreen from '~screens/quickBid/QuickBidScreen';
import SettingsHomeScreen from '~screens/settings/SettingsHomeScreen';
import BottomTabs from './BottomTabs';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <BottomTabs {...props} />;

const AppTabs = () => (
  <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
    <Tab.Screen name="Bids" component={BidsScreen} options={{title: 'Bids', icon: ClipboardList}} />
    <Tab.Screen
      name="QuickBid"
      component={QuickBidScreen}
      options={{title: 'Quick Bid', icon: Zap}}
    />
    <Tab.Screen
      name="Settings"
      component={SettingsHomeScreen}
      options={{title: 'Settings', icon: Settings}}
    />
  </Tab.Navigator>
);

export default AppTabs;
