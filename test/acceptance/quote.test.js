import {screen} from '@testing-library/react-native';
import {buildBid} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {selectBids} from '~redux/reducers/bidsSlice';
import {renderQuote} from '~test/actions/bids';
import {
  fillField,
  getButton,
  openSetting,
  openTab,
  pressButton,
  pressControl,
} from '~test/actions/controls';
import {relaunchApp, renderApp} from '~test/renderApp';

const openQuote = async () => {
  await pressButton(/^Alvarez/);
  await pressButton('Preview Quote');
};

const getOnlyBid = store => selectBids(store.getState())[0];

const setLogo = async () => {
  await openSetting(/Company profile/);
  await pressButton('Add your logo');
  await pressButton('Save');
  await openTab('Bids');
};

test('acceptance check 6: a Quick Bid of 400 ft² at $8.00 is $3,200.00 and converts to a draft', async () => {
  const {store} = await renderApp();
  await openTab('Quick Bid');
  await pressControl('radio', 'Square feet');
  await fillField('Area', '400');
  await fillField('Price', '8.00');
  expect(screen.getByText('$3,200.00')).toBeOnTheScreen();

  await pressButton('Convert to Bid');
  await fillField('Customer name', 'Okafor');
  await pressButton('Create Bid');

  expect(getButton(/^Driveway.*Not measured yet.*400 ft²/)).toBeOnTheScreen();
  expect(getOnlyBid(store)).toMatchObject({
    status: 'draft',
    priceOverrideCents: 320000,
    sections: [{lengthFt: 20, widthFt: 20}],
  });
});

test('acceptance check 7: a quote shows the logo set in Settings and the company name', async () => {
  await renderApp({bids: [buildBid()]});
  await setLogo();

  await openQuote();

  expect(screen.getByLabelText('Company logo')).toHaveProp('source', {uri: SAMPLE_IMAGE_URI});
  expect(screen.getByText('Keystone Flatwork')).toBeOnTheScreen();
});

test('acceptance check 8: emailing a draft makes it active, with a reminder in 7 days', async () => {
  const {services, store} = await renderQuote();

  await pressButton('Email');

  const {status, sentAt} = getOnlyBid(store);
  expect({status, sentAt}).toEqual({
    status: 'active',
    sentAt: expect.stringMatching(/^2027-03-02T15:00/),
  });
  expect(services.notifications.scheduled).toMatchObject([
    {id: 'bid-1', fireAt: Date.parse(sentAt.replace('03-02', '03-09'))},
  ]);
});

test('a plain slab goes from the Bids list to the mail composer in 9 taps', async () => {
  const {services} = await renderApp({bids: [buildBid()]});

  // Each line is one tap; focusing a field counts.
  await pressButton('New Bid');
  await fillField('Customer name', 'Okafor');
  await pressButton('Save');
  await pressButton('Add Section');
  await fillField('Length, feet', '30');
  await fillField('Width, feet', '20');
  await pressButton('Save');
  await pressButton('Preview Quote');
  await pressButton('Email');

  expect(services.sharing.sent).toMatchObject([{method: 'sendEmail'}]);
});

test('the PDF has the logo after a relaunch', async () => {
  const {services} = await renderApp({bids: [buildBid()]});
  await setLogo();
  await relaunchApp(services);
  await openQuote();

  await pressButton('Print');

  expect(services.pdf.files[0].html).toContain(`src="${SAMPLE_IMAGE_URI}"`);
});
