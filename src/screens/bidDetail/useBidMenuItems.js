import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import useBidActions from '~hooks/bids/useBidActions';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useDeleteMenuItem from '~hooks/ui/useDeleteMenuItem';
import useToast from '~hooks/ui/useToast';

const useBidMenuItems = bid => {
  const navigation = useNavigation();
  const {duplicateBid, deleteBid} = useBidActions(bid.id);
  const withEntitlement = useEntitlementGate();
  const createDeleteMenuItem = useDeleteMenuItem();
  const showToast = useToast();

  const openForm = () => navigation.navigate('BidForm', {bidId: bid.id});

  const openDuplicate = () => {
    navigation.replace('BidDetail', {bidId: duplicateBid()});
    showToast(`This is a copy of #${bid.number}, at current prices`);
  };

  const deleteMenuItem = createDeleteMenuItem({
    noun: 'bid',
    title: `Delete bid #${bid.number}?`,
    message: `The bid for ${bid.customer.name} will be removed from this phone. This can't be undone.`,
    onDelete: () => {
      navigation.goBack();
      deleteBid();
      showToast(`Bid #${bid.number} deleted`);
    },
  });

  return [
    {label: 'Edit details', icon: Pencil, onSelect: withEntitlement(openForm)},
    {label: 'Duplicate', icon: Copy, onSelect: withEntitlement(openDuplicate)},
    deleteMenuItem,
  ];
};

export default useBidMenuItems;
