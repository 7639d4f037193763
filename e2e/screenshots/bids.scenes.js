import {test} from '@playwright/test';
import {buildBid, buildData, buildSentBid, EXPIRED_TRIAL} from '~dev/builders';
import {buildLongTextData, buildSampleData} from '~dev/sampleData';
import {fillField, openApp, openSetting, pressButton, pressControl} from '../support/app';
import {captureScreen} from '../support/captureScreen';

const PAST_TIMESTAMP = '2026-01-05T15:00:00.000Z';

test('Bids and a search', async ({page}) => {
  await openApp(page, {data: buildSampleData()});
  await captureScreen(page, 'bids', {fullHeight: 1300});

  await pressButton(page, 'Search');
  await fillField(page, 'Search bids', 'drive');
  await captureScreen(page, 'bids-search');

  await fillField(page, 'Search bids', 'pool deck');
  await captureScreen(page, 'bids-search-empty');
});

test('No bids yet', async ({page}) => {
  await openApp(page, {data: buildData()});
  await captureScreen(page, 'bids-empty');
});

test('Long names, large totals and counts', async ({page}) => {
  const data = buildLongTextData();
  const awardedBids = Array.from({length: 1200}, (_, index) =>
    buildSentBid({number: index + 1, status: 'awarded', jobName: ''}),
  );
  await openApp(page, {data: {...data, bids: [...data.bids, ...awardedBids]}});
  await captureScreen(page, 'bids-long-text');
});

test('Notices and empty filters', async ({page}) => {
  await openApp(page, {
    data: buildData({bids: [buildBid({createdAt: PAST_TIMESTAMP})]}),
    entitlement: EXPIRED_TRIAL,
  });
  await captureScreen(page, 'bids-notices');

  for (const label of ['Active', 'Awarded', 'Lost']) {
    await pressControl(page, 'radio', label);
    await captureScreen(page, `bids-no-${label.toLowerCase()}`);
  }
});

test('Reminders denied', async ({page}) => {
  await openApp(page, {data: buildData()});
  await page.evaluate(() => {
    window.preview.services.notifications.permission = 'denied';
  });
  await openSetting(page, 'Quotes and follow-up');
  await captureScreen(page, 'reminders-off');
});
