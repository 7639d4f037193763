import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {v4 as createId} from 'uuid';
import {
  buildQuickBidDraft,
  calculateOrder,
  getQuickBidInputs,
  priceQuickBid,
  quickBidFormSchema,
} from '~domain/quickBid';
import useValidatedForm from '~hooks/forms/useValidatedForm';
import useSettings from '~hooks/settings/useSettings';
import {createBid} from '~redux/reducers/bidThunks';

/** `price` and `order` are null until the form is valid. `convertToBid` returns the draft's id. */
const useQuickBid = () => {
  const dispatch = useDispatch();
  const {settings} = useSettings();
  const {quickRates, rates} = settings;
  const form = useValidatedForm(quickBidFormSchema, getQuickBidInputs(quickRates[0]));
  const job = form.output;
  // The selected job type may have been deleted in Settings.
  const rate = quickRates.find(({id}) => id === form.inputs.rateId) ?? quickRates[0];

  const applyRate = useEffectEvent(() => {
    const {rateId, pricePerSqftCents} = getQuickBidInputs(rate);
    form.setInput('rateId', rateId);
    form.setInput('pricePerSqftCents', pricePerSqftCents);
  });

  useEffect(() => applyRate(), [rate?.id, rate?.pricePerSqftCents]);

  const convertToBid = customerName =>
    dispatch(
      createBid(buildQuickBidDraft(job, {rate, customerName, sectionId: createId(), settings})),
    );

  return {
    form,
    price: job && priceQuickBid(job, rates.minimumJobCents),
    order: job && calculateOrder(job, settings),
    convertToBid,
    clearInputs: () => form.resetInputs(getQuickBidInputs(rate, form.inputs.mode)),
  };
};

export default useQuickBid;
