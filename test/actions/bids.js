import {buildBid} from '~dev/builders';
import {selectBid} from '~redux/reducers/bidsSlice';
import {renderApp} from '~test/renderApp';
import {pressButton} from './controls';

/** Launches the app with `bid` and opens it. `options` are those of `renderApp`. */
export const renderBidDetail = async (bid, options) => {
  const app = await renderApp({bids: [bid], ...options});
  await pressButton(new RegExp(`^${bid.customer.name}`));
  return {...app, getBid: () => selectBid(app.store.getState(), bid.id)};
};

export const renderQuote = async (bid = buildBid(), options = {}) => {
  const app = await renderBidDetail(bid, options);
  await pressButton('Preview Quote');
  return app;
};
