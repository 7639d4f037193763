import {buildBid} from '~dev/builders';
import {renderBidDetail} from './bids';
import {pressButton} from './controls';

export const openNewSection = async () => {
  const app = await renderBidDetail(buildBid({sections: []}));
  await pressButton('Add Section');
  return app;
};

/** Opens the one unnamed slab of the bid. */
export const openSlab = async bidFields => {
  const app = await renderBidDetail(buildBid(bidFields));
  await pressButton(/^Slab,/);
  return app;
};
