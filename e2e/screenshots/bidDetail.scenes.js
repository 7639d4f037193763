import {test} from '@playwright/test';
import {buildBid, buildData, buildSection, buildSentBid, UNSENT_STATE} from '~dev/builders';
import {buildLongTextData, buildSampleData} from '~dev/sampleData';
import {SAMPLE_JOB} from '~dev/sampleJob';
import {deleteBid} from '~redux/reducers/bidsSlice';
import {
  fillField,
  getVisibleText,
  openApp,
  openBid,
  openSetting,
  pressButton,
  pressControl,
} from '../support/app';
import {captureScreen} from '../support/captureScreen';

const scrollToText = (page, text) =>
  getVisibleText(page, text).evaluate(element => element.scrollIntoView());

test('An overdue bid and its prices', async ({page}) => {
  await openApp(page, {data: buildSampleData()});
  await pressButton(page, /^Alvarez/);
  await captureScreen(page, 'bid-detail');

  await pressButton(page, /^Rebar/);
  await scrollToText(page, 'Cost breakdown');
  await captureScreen(page, 'bid-detail-breakdown', {fullHeight: 2150});

  await pressButton(page, 'Set your own price');
  await fillField(page, 'Price before tax', '11,000');
  await captureScreen(page, 'bid-detail-own-price');

  await pressButton(page, 'Save');
  await scrollToText(page, 'Your cost');
  await captureScreen(page, 'bid-detail-loss');

  await pressButton(page, /^Markup/);
  await captureScreen(page, 'bid-detail-markup');
});

test('A bid with long names and a large total', async ({page}) => {
  await openApp(page, {data: buildLongTextData()});
  await pressButton(page, /^Willowbrook/);
  await captureScreen(page, 'bid-detail-long-text');

  await pressButton(page, /^Labor/);
  await scrollToText(page, 'Right-of-way');
  await captureScreen(page, 'bid-detail-long-text-breakdown');

  await scrollToText(page, 'Deposit');
  await captureScreen(page, 'bid-detail-long-text-customer');

  await pressButton(page, 'Add Extra');
  await pressControl(page, 'radio', 'Concrete pump');
  await captureScreen(page, 'extra-editor');

  await pressButton(page, 'Save');
  await captureScreen(page, 'extra-keep-own-price');
});

test('A new bid', async ({page}) => {
  await openApp(page, {data: buildData()});
  await pressButton(page, 'New Bid');
  await captureScreen(page, 'bid-form', {fullHeight: 1250});

  await fillField(page, 'Customer name', 'Alvarez');
  await pressButton(page, 'Save');
  await captureScreen(page, 'bid-detail-empty');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'bid-detail-menu');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'bid-detail-delete');
});

test('A sent bid with notices, notes and outdated prices', async ({page}) => {
  const bid = buildSentBid({
    ...SAMPLE_JOB,
    sentTotalCents: 493503,
    stateBeforeSend: UNSENT_STATE,
    customerNote: 'We can start the week of April 5. Keep cars off the driveway for 7 days.',
    notes: 'Gate code 4412. Soft ground by the downspout.',
  });
  await openApp(page, {
    data: buildData({bids: [bid], settings: {rates: {concretePerYdCents: 19500}}}),
  });
  await pressButton(page, /^Alvarez/);
  await captureScreen(page, 'bid-detail-notices', {fullHeight: 2750});

  await pressButton(page, 'Mark Awarded');
  await captureScreen(page, 'bid-detail-awarded');

  await pressButton(page, 'Update to current prices');
  await captureScreen(page, 'bid-detail-update-prices');
});

test('A small draft that is later lost', async ({page}) => {
  const bid = buildBid({sections: [buildSection({lengthFt: 3, widthFt: 3, isMeasured: false})]});
  await openApp(page, {
    data: buildData({bids: [bid], settings: {rates: {minimumJobCents: 150000}}}),
  });
  await pressButton(page, /^Alvarez/);
  await captureScreen(page, 'bid-detail-draft', {fullHeight: 1650});

  await pressButton(page, 'Mark Active');
  await pressButton(page, 'Mark Lost');
  await captureScreen(page, 'bid-detail-lost');
});

test('A bid that is deleted under an open screen', async ({page}) => {
  await openBid(page, buildData({bids: [buildBid()]}));
  await pressButton(page, 'Material List');
  await page.evaluate(action => window.preview.store.dispatch(action), deleteBid('bid-1'));
  await getVisibleText(page, 'This bid was deleted').waitFor();
  await captureScreen(page, 'bid-deleted');
});

test('Saved extras', async ({page}) => {
  await openApp(page, {data: buildData({settings: {savedLineItems: []}})});
  await openSetting(page, 'Saved extras');
  await captureScreen(page, 'saved-extras-empty');

  await pressButton(page, 'Add Extra');
  await fillField(page, 'Name', 'Concrete pump');
  await fillField(page, 'Unit', 'day');
  await fillField(page, 'Unit cost', '900');
  await captureScreen(page, 'saved-extra-editor');

  await pressButton(page, 'Save');
  await captureScreen(page, 'saved-extras');
});
