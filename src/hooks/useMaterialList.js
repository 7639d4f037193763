import {buildMaterialList, formatMaterialListText} from '~domain/materials';
import useBid from './useBid';
import useServices from './useServices';
import useToast from './useToast';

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
