import {createNativeStackNavigator} from '@react-navigation/native-stack';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import BackupScreen from '~screens/backup/BackupScreen';
import BidDetailScreen from '~screens/bidDetail/BidDetailScreen';
import BidFormScreen from '~screens/bidForm/BidFormScreen';
import CompanyProfileScreen from '~screens/company/CompanyProfileScreen';
import OnboardingScreen from '~screens/company/OnboardingScreen';
import LineItemEditorScreen from '~screens/lineItems/LineItemEditorScreen';
import SavedLineItemEditorScreen from '~screens/lineItems/SavedLineItemEditorScreen';
import SavedLineItemsScreen from '~screens/lineItems/SavedLineItemsScreen';
import MaterialListScreen from '~screens/materials/MaterialListScreen';
import QuickRateEditorScreen from '~screens/quickBid/QuickRateEditorScreen';
import QuickRatesScreen from '~screens/quickBid/QuickRatesScreen';
import QuotePreviewScreen from '~screens/quote/QuotePreviewScreen';
import SectionEditorScreen from '~screens/sectionEditor/SectionEditorScreen';
import SectionTemplatesScreen from '~screens/sectionTemplates/SectionTemplatesScreen';
import ProductionRatesScreen from '~screens/settings/ProductionRatesScreen';
import QuoteSettingsScreen from '~screens/settings/QuoteSettingsScreen';
import UnitPricesScreen from '~screens/settings/UnitPricesScreen';
import PaywallScreen from '~screens/subscription/PaywallScreen';
import SubscriptionStatusScreen from '~screens/subscription/SubscriptionStatusScreen';
import AppTabs from './AppTabs';
import BidRouteGuard from './BidRouteGuard';

const Stack = createNativeStackNavigator();

const renderBidRouteGuard = props => <BidRouteGuard {...props} />;

const AppStack = () => {
  const {profile} = useCompanyProfile();

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {!profile && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      <Stack.Screen name="Tabs" component={AppTabs} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{animation: 'slide_from_bottom'}}
      />

      <Stack.Group screenLayout={renderBidRouteGuard}>
        <Stack.Screen name="BidForm" component={BidFormScreen} />
        <Stack.Screen name="BidDetail" component={BidDetailScreen} />
        <Stack.Screen name="SectionEditor" component={SectionEditorScreen} />
        <Stack.Screen name="LineItemEditor" component={LineItemEditorScreen} />
        <Stack.Screen name="MaterialList" component={MaterialListScreen} />
        <Stack.Screen name="QuotePreview" component={QuotePreviewScreen} />
      </Stack.Group>

      <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <Stack.Screen name="UnitPrices" component={UnitPricesScreen} />
      <Stack.Screen name="ProductionRates" component={ProductionRatesScreen} />
      <Stack.Screen name="QuickRates" component={QuickRatesScreen} />
      <Stack.Screen name="QuickRateEditor" component={QuickRateEditorScreen} />
      <Stack.Screen name="QuoteSettings" component={QuoteSettingsScreen} />
      <Stack.Screen name="SectionTemplates" component={SectionTemplatesScreen} />
      <Stack.Screen name="SavedLineItems" component={SavedLineItemsScreen} />
      <Stack.Screen name="SavedLineItemEditor" component={SavedLineItemEditorScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionStatusScreen} />
      {/* The key changes when a restore ends Onboarding, which closes this screen with it. */}
      <Stack.Screen
        name="Backup"
        component={BackupScreen}
        navigationKey={profile ? 'settings' : 'onboarding'}
      />
    </Stack.Navigator>
  );
};

export default AppStack;
