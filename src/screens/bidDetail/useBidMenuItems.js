import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import useBidActions from '~hooks/useBidActions';
import useConfirmation from '~hooks/useConfirmation';
import useEntitlementGate from '~hooks/useEntitlementGate';
import useToast from '~hooks/useToast';

const useBidMenuItems = bid => {
  const navigation = useNavigation();
  const {duplicateBid, deleteBid} = useBidActions(bid.id);
  const withEntitlement = useEntitlementGate();
  const askConfirmation = useConfirmation();
  const showToast = useToast();

  const openForm = () => navigation.navigate('BidForm', {bidId: bid.id});

  const openDuplicate = () => {
    navigation.replace('BidDetail', {bidId: duplicateBid()});
    showToast(`This is a copy of #${bid.number}, at current prices`);
  };

  const confirmDelete = async () => {
    const isConfirmed = await askConfirmation({
      icon: Trash2,
      title: `Delete bid #${bid.number}?`,
      message: `The bid for ${bid.customer.name} will be removed from this phone. This can't be undone.`,
      confirmLabel: 'Delete bid',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      deleteBid();
      showToast(`Bid #${bid.number} deleted`);
    }
  };

  return [
    {label: 'Edit details', icon: Pencil, onSelect: withEntitlement(openForm)},
    {label: 'Duplicate', icon: Copy, onSelect: withEntitlement(openDuplicate)},
    {label: 'Delete', icon: Trash2, isDestructive: true, onSelect: confirmDelete},
  ];
};

export default useBidMenuItems;
