import {useNavigation} from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import {Button, StateMessage} from '~components/Common';
import {Screen} from '~components/Layout';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import QuoteHeader from './QuoteHeader';

const EmptyQuote = ({bid}) => {
  const navigation = useNavigation();
  const withEntitlement = useEntitlementGate();
  const openEditor = withEntitlement(routeName => navigation.navigate(routeName, {bidId: bid.id}));

  return (
    <Screen header={<QuoteHeader />}>
      <StateMessage
        icon={FilePlus}
        title="Nothing to quote yet"
        message="Add a section or an extra, and this quote is ready to send.">
        <Button
          label="Add Section"
          icon={Plus}
          variant="accent"
          onPress={() => openEditor('SectionEditor')}
        />
        <Button label="Add Extra" variant="outline" onPress={() => openEditor('LineItemEditor')} />
      </StateMessage>
    </Screen>
  );
};

export default EmptyQuote;
