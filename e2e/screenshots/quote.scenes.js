import {test} from '@playwright/test';
import {buildBid, buildData, buildProfile, buildSentBid} from '~dev/builders';
import {buildLongTextData, buildSampleData} from '~dev/sampleData';
import {SAMPLE_JOB} from '~dev/sampleJob';
import {openBid, pressButton} from '../support/app';
import {captureScreen} from '../support/captureScreen';
import {drawLogo, TALL_LOGO_SIZE, WIDE_LOGO_SIZE} from '../support/drawLogo';

const openQuote = async (page, data) => {
  await openBid(page, data);
  await pressButton(page, 'Preview Quote');
};

test('Quote Preview, a failed send and a send', async ({page}) => {
  const bid = buildBid({...SAMPLE_JOB, customerNote: 'We can start the week after you approve.'});
  await openQuote(page, {...buildSampleData(), bids: [bid]});
  await captureScreen(page, 'quote', {fullHeight: 1400});

  await page.evaluate(() => Object.assign(window.preview.services.printing, {outcome: 'failed'}));
  await pressButton(page, 'Print');
  await captureScreen(page, 'quote-failed');

  await pressButton(page, 'Email');
  await captureScreen(page, 'quote-sent');
});

test('Quote Preview with a wide logo, while the PDF is created', async ({page}) => {
  const profile = buildProfile({logoLocalUri: await drawLogo(page, WIDE_LOGO_SIZE)});
  await openQuote(page, buildData({profile, bids: [buildBid()]}));
  await page.evaluate(() => {
    window.preview.services.pdf.createFile = () => new Promise(() => {});
  });
  await pressButton(page, 'Email');
  await captureScreen(page, 'quote-wide-logo-pending');
});

test('Quote Preview of a changed bid, with a tall logo', async ({page}) => {
  const profile = buildProfile({logoLocalUri: await drawLogo(page, TALL_LOGO_SIZE)});
  await openQuote(page, buildData({profile, bids: [buildSentBid({sentTotalCents: 300000})]}));
  await captureScreen(page, 'quote-tall-logo-redated');
});

test('Quote Preview with only a company name', async ({page}) => {
  const profile = buildProfile({phone: '', email: '', licenseNo: '', addressLines: []});
  await openQuote(page, buildData({profile, bids: [buildBid({jobName: ''})]}));
  await captureScreen(page, 'quote-no-logo');
});

test('Quote Preview with long names', async ({page}) => {
  await openQuote(page, buildLongTextData());
  await captureScreen(page, 'quote-long-text', {fullHeight: 1400});
});

test('Quote Preview without scope', async ({page}) => {
  await openQuote(page, buildData({bids: [buildBid({sections: []})]}));
  await captureScreen(page, 'quote-empty');
});
