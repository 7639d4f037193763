import {buildMaterialList, formatMaterialListText} from '~domain/materials';
import useToast from '~hooks/ui/useToast';
import useServices from '~hooks/useServices';
import useBid from './useBid';

const useMaterialList = bidId => {
  const {bid, bidSettings} = useBid(bidId);
  const {sharing} = useServices();
  const showToast = useToast();
  const groups = buildMaterialList(bid, bidSettings);

  const shareList = () =>
    sharing
      .shareText({
        subject: `Materials for bid #${bid.number}`,
        message: formatMaterialListText(bid, groups),
      })
      .catch(() => showToast("Couldn't share the list. Try again.", 'error'));

  return {bid, groups, shareList};
};

export default useMaterialList;
