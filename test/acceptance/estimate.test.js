import {screen} from '@testing-library/react-native';
import {buildBid, buildLineItem} from '~dev/builders';
import {renderBidDetail} from '~test/actions/bids';
import {
  fillField,
  fillFields,
  getButton,
  openSetting,
  openTab,
  pressButton,
  pressControl,
} from '~test/actions/controls';
import {openNewSection, openSlab} from '~test/actions/sections';
import {relaunchApp, renderApp, renderAppFromStorage} from '~test/renderApp';

test('acceptance check 1: a fresh install with a company name and a trial shows "No bids yet"', async () => {
  await renderAppFromStorage();

  await fillField('Company name', 'Keystone Flatwork');
  await pressButton('Continue');
  await pressButton('Start free trial');

  expect(screen.getByText('No bids yet')).toBeOnTheScreen();
});

test('acceptance check 2: a 20 × 30 ft slab of 4 in without waste is 600 ft² and 7.41 yd³, and orders 7.5 yd³', async () => {
  await renderApp({bids: [buildBid()]});
  await pressButton('New Bid');
  await fillField('Customer name', 'Okafor');
  await pressButton('Save');
  await pressButton('Add Section');

  await fillFields({'Length, feet': '20', 'Width, feet': '30', Waste: '0'});

  expect(screen.getByLabelText('600 ft²')).toBeOnTheScreen();
  expect(screen.getByLabelText('7.41 yd³')).toBeOnTheScreen();
  await pressButton('Save');
  await pressButton('Material List');
  expect(screen.getByLabelText(/^Ready-mix, 4,000 psi, 7.5 yd³/)).toBeOnTheScreen();
});

test('acceptance check 3: a 10 ft circle is 78.54 ft², with rebar and joint lengths', async () => {
  await openNewSection();

  await pressControl('radio', 'Circle');
  await fillField('Diameter, feet', '10');
  await pressControl('switch', 'Rebar');

  expect(screen.getByLabelText('78.54 ft²')).toBeOnTheScreen();
  expect(screen.getByText('Rebar 115 ft')).toBeOnTheScreen();
  expect(screen.getByText('Joints 20 ft')).toBeOnTheScreen();
});

test.each([
  ['100', '6.0'],
  ['150', '4.0'],
])(
  'acceptance check 4: at %s ft² an hour, pouring 600 ft² takes %s hours',
  async (rate, expectedHours) => {
    await renderApp({bids: [buildBid()]});

    await openSetting('Production rates');
    await fillField('Pour and finish', rate);
    await pressButton('Save');

    await openTab('Bids');
    await pressButton(/^Alvarez/);
    await pressButton(/^Labor/);
    expect(screen.getByText(/^Pour and finish/)).toHaveTextContent(`${expectedHours} h`, {
      exact: false,
    });
  },
);

test('acceptance check 5: a thickness of 1 in shows an inline error and disables Save', async () => {
  await openSlab();

  await fillField('Thickness', '1');

  expect(screen.getByText('Enter 2 to 24 in')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('a driveway, a curved walk and a round patio total $16,663.90 after a relaunch', async () => {
  const {services} = await renderBidDetail(
    buildBid({sections: [], taxPct: 6.25, lineItems: [buildLineItem()]}),
  );

  await pressButton('Add Section');
  await fillFields({'Length, feet': '40', 'Length, inches': '6', 'Width, feet': '20'});
  await pressControl('radio', 'Driveway');
  await pressControl('switch', 'Tear-out');
  await pressButton('Save');

  await pressButton('Add Section');
  await pressControl('radio', 'Sidewalk');
  await pressControl('radio', 'Curved');
  await pressControl('radio', 'By radii');
  await fillFields({'Inner radius, feet': '14', 'Outer radius, feet': '18', Sweep: '90'});
  await pressButton('Save');

  await pressButton('Add Section');
  await pressControl('radio', 'Circle');
  await pressControl('radio', 'Stamped patio');
  await fillField('Diameter, feet', '16');
  await pressButton('Save');
  await relaunchApp(services);

  expect(screen.getByText('$16,663.90')).toBeOnTheScreen();
});
