import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Truck from 'lucide-react-native/icons/truck';
import {Button, StateMessage} from '~components/Common';
import {Footer, Screen, StackHeader} from '~components/Layout';
import useMaterialList from '~hooks/bids/useMaterialList';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import MaterialGroup from './MaterialGroup';

const MaterialListScreen = ({navigation, route}) => {
  const {bid, groups, shareList} = useMaterialList(route.params.bidId);
  const withEntitlement = useEntitlementGate();
  const {name, siteAddress} = bid.customer;
  const header = (
    <StackHeader title="Material List" subtitle={`#${bid.number} · ${siteAddress || name}`} />
  );

  const addSection = withEntitlement(() => navigation.navigate('SectionEditor', {bidId: bid.id}));

  if (groups.length === 0) {
    return (
      <Screen header={header}>
        <StateMessage
          icon={Truck}
          title="Nothing to order yet"
          message="Add a section, and its concrete, rebar, forms and base are listed here.">
          <Button label="Add Section" icon={Plus} variant="accent" onPress={addSection} />
        </StateMessage>
      </Screen>
    );
  }

  // The list has no control, so the scroll view itself takes the focus of a hardware keyboard.
  return (
    <Screen
      tabIndex={0}
      header={header}
      footer={
        <Footer>
          <Button label="Share as text" icon={Share} onPress={shareList} />
        </Footer>
      }>
      {groups.map(group => (
        <MaterialGroup key={group.key} group={group} />
      ))}
    </Screen>
  );
};

export default MaterialListScreen;
