export {buildQuickBidDraft, calculateOrder} from './draft';
export {
  createQuickRateFormSchema,
  getQuickBidInputs,
  getQuickRateInputs,
  quickBidFormSchema,
} from './forms';
export {priceQuickBid} from './price';
