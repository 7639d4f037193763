export {buildQuickBidDraft, calculateOrder} from './draft';
export {getQuickBidInputs, quickBidFormSchema} from './form';
export {priceQuickBid} from './price';
