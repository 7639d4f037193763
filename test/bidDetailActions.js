import {selectBid} from '~redux/reducers/bidsSlice';
import {renderApp} from './renderApp';
import {pressButton} from './userActions';

/** Launches the app with `bid` and opens it. `options` are those of `renderApp`. */
export const renderBidDetail = async (bid, options) => {
  const app = await renderApp({bids: [bid], ...options});
  await pressButton(new RegExp(`^${bid.customer.name}`));
  return {...app, getBid: () => selectBid(app.store.getState(), bid.id)};
};

export const pressButtons = async (...names) => {
  for (const name of names) {
    await pressButton(name);
  }
};
