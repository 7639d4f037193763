import {screen} from '@testing-library/react-native';
import {buildBid, buildSentBid} from '~dev/builders';
import {renderBidDetail} from '~test/actions/bids';
import {fillFields, pressButton} from '~test/actions/controls';

const openMaterialList = async (bid = buildBid(), appOptions) => {
  const app = await renderBidDetail(bid, appOptions);
  await pressButton('Material List');
  return app;
};

test('shares the list as text', async () => {
  const {services} = await openMaterialList();

  await pressButton('Share as text');

  expect(services.sharing.sent).toEqual([
    {
      method: 'shareText',
      subject: 'Materials for bid #1',
      message: expect.stringContaining('- Ready-mix, 4,000 psi: 7.5 yd³'),
    },
  ]);
});

test('says so when sharing fails', async () => {
  const {services} = await openMaterialList();
  services.sharing.outcome = 'failed';

  await pressButton('Share as text');

  expect(screen.getByText("Couldn't share the list. Try again.")).toBeOnTheScreen();
});

test('orders the mix that a sent bid was quoted with', async () => {
  await openMaterialList(buildSentBid(), {settings: {mixPsi: 3000}});

  expect(screen.getByText('Ready-mix, 4,000 psi')).toBeOnTheScreen();
});

test('fills an empty list through its Add Section button', async () => {
  await openMaterialList(buildBid({sections: []}));

  await pressButton('Add Section');
  await fillFields({'Length, feet': '3', 'Width, feet': '3'});
  await pressButton('Save');

  expect(screen.getByLabelText(/^Or 80 lb bags, 6 bags/)).toBeOnTheScreen();
});
