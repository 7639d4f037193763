import {screen} from '@testing-library/react-native';
import {renderBidDetail} from './bidDetailActions';
import {buildBid} from './builders';
import {fillField, pressButton} from './userActions';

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

export const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
};

export const getSaveButton = () => screen.getByRole('button', {name: 'Save'});
