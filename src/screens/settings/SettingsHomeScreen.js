import Building2 from 'lucide-react-native/icons/building-2';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Tag from 'lucide-react-native/icons/tag';
import Zap from 'lucide-react-native/icons/zap';
import {ListCard, ListRow, ThemedText} from '~components/Common';
import CompanyLogo from '~components/CompanyLogo';
import {Screen, TabHeader} from '~components/Layout';
import {formatArea, formatCount, formatMoney, formatPercent} from '~domain/numbers';
import useBackupSummary from '~hooks/backup/useBackupSummary';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import useSettings from '~hooks/settings/useSettings';
import useSubscription from '~hooks/subscription/useSubscription';
import useServices from '~hooks/useServices';
import AppearanceRow from './AppearanceRow';

const SettingsHomeScreen = ({navigation: {navigate}}) => {
  const {appInfo} = useServices();
  const {profile} = useCompanyProfile();
  const {settings} = useSettings();
  const subscription = useSubscription();
  const backupSummary = useBackupSummary();
  const {rates, markupPct, followUpDays} = settings;

  return (
    <Screen header={<TabHeader title="Settings" subtitle="Your company, prices and crew" />}>
      <ListCard>
        <ListRow
          icon={Building2}
          leading={profile.logoLocalUri && <CompanyLogo uri={profile.logoLocalUri} size={44} />}
          title={profile.name}
          subtitle="Company profile"
          onPress={() => navigate('CompanyProfile')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Tag}
          title="Unit prices"
          subtitle={`Concrete ${formatMoney(rates.concretePerYdCents)} per yd³`}
          onPress={() => navigate('UnitPrices')}
        />
        <ListRow
          icon={Gauge}
          title="Production rates"
          subtitle={`Pour ${formatArea(rates.productionRates.pour_finish)} per crew hour`}
          onPress={() => navigate('ProductionRates')}
        />
        <ListRow
          icon={Zap}
          title="Quick Bid rates"
          subtitle={formatCount(settings.quickRates.length, 'job type')}
          onPress={() => navigate('QuickRates')}
        />
        <ListRow
          icon={FileText}
          title="Quotes and follow-up"
          subtitle={`${formatPercent(markupPct)} markup · Follow up in ${formatCount(followUpDays, 'day')}`}
          onPress={() => navigate('QuoteSettings')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={CloudUpload}
          title="Backup & Restore"
          subtitle={backupSummary}
          onPress={() => navigate('Backup')}
        />
        <ListRow
          icon={CreditCard}
          title="Subscription"
          subtitle={subscription.summary}
          onPress={() => navigate('Subscription')}
        />
        <AppearanceRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon={LayoutTemplate}
          title="Section templates"
          subtitle={formatCount(settings.sectionTemplates.length, 'template')}
          onPress={() => navigate('SectionTemplates')}
        />
        <ListRow
          icon={PackagePlus}
          title="Saved extras"
          subtitle={formatCount(settings.savedLineItems.length, 'extra')}
          onPress={() => navigate('SavedLineItems')}
        />
      </ListCard>
      <ThemedText variant="caption" color="textSecondary" align="center">
        Bullfloat {appInfo.version}
      </ThemedText>
    </Screen>
  );
};

export default SettingsHomeScreen;
