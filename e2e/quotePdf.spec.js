import {expect, test} from '@playwright/test';
import {extractText} from 'unpdf';
import {buildBid, buildData, buildProfile, TEST_NOW} from '~dev/builders';
import {buildLongTextData, buildSampleData} from '~dev/sampleData';
import {SAMPLE_BID, SAMPLE_JOB} from '~dev/sampleJob';
import {buildQuote, renderQuoteHtml} from '~domain/quote';
import {lightPalette} from '~theme';
import {drawLogo, TALL_LOGO_SIZE, WIDE_LOGO_SIZE} from './support/drawLogo';

// US Letter inside its margins, in CSS pixels.
const PAGE_SIZE = {width: 701, height: 941};

test.use({viewport: PAGE_SIZE});

/** Prints the first bid to quote.pdf in the test's output, and resolves to the text of each page. */
const printQuote = async (page, {bids, profile, settings}) => {
  await page.setContent(
    renderQuoteHtml(buildQuote(bids[0], {profile, settings, now: TEST_NOW}), lightPalette),
  );
  const pdf = await page.pdf({preferCSSPageSize: true, path: test.info().outputPath('quote.pdf')});
  const {text: pageTexts} = await extractText(new Uint8Array(pdf));
  return pageTexts;
};

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

const buildLongQuoteData = () => {
  const sections = Array.from({length: 25}, (_, index) => ({
    ...SAMPLE_JOB.sections[index % 2],
    id: `section-${index}`,
    name: `Pour ${index + 1}`,
  }));
  const clauses = Array.from(
    {length: 40},
    (_, index) =>
      `Clause ${index + 1}: The owner marks sprinkler lines and moves vehicles before the crew arrives.`,
  );
  return buildData({
    bids: [buildBid({...SAMPLE_JOB, sections})],
    settings: {quoteTerms: clauses.join('\n')},
  });
};

test('fits one section without a logo on one page', async ({page}) => {
  const pageTexts = await printQuote(page, buildData({bids: [buildBid()]}));

  expect(pageTexts).toEqual([expect.stringMatching(/Keystone Flatwork.*Total \$3,420\.78/s)]);
});

test('fits three sections, an extra and the signature line on one page', async ({page}) => {
  const pageTexts = await printQuote(page, buildSampleData(TEST_NOW));

  expect(pageTexts).toEqual([expect.stringContaining('Accepted by')]);
});

test('splits none of 25 rows across pages', async ({page}) => {
  const pageTexts = await printQuote(page, buildLongQuoteData());

  const firstLineCounts = pageTexts.map(text => countMatches(text, /Pour \d+/g));
  const lastLineCounts = pageTexts.map(text => countMatches(text, /finish\./g));
  expect(countMatches(pageTexts.join('\n'), /Pour \d+/g)).toBe(25);
  expect(lastLineCounts).toEqual(firstLineCounts);
});

test('prints all 40 lines of terms, each on a new line', async ({page}) => {
  const pageTexts = await printQuote(page, buildLongQuoteData());

  expect(countMatches(pageTexts.join('\n'), /^Clause \d+:.*arrives\.$/gm)).toBe(40);
});

test('prints & and < as typed', async ({page}) => {
  const bid = buildBid({
    customer: {name: 'A & B <Builders>'},
    customerNote: 'We seal cracks <1/8".',
  });

  const [text] = await printQuote(page, buildData({bids: [bid]}));

  expect(text).toMatch(/A & B <Builders>.*We seal cracks <1\/8"\./s);
});

test('keeps names of about 60 characters inside the margins', async ({page}) => {
  await printQuote(page, buildLongTextData(TEST_NOW));

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PAGE_SIZE.width);
});

test('loads the embedded fonts under its Content-Security-Policy', async ({page}) => {
  await printQuote(page, buildData({bids: [buildBid()]}));

  const statuses = await page.evaluate(() => [...document.fonts].map(font => font.status));
  expect(statuses).toEqual(['loaded', 'loaded', 'loaded']);
});

for (const size of [WIDE_LOGO_SIZE, TALL_LOGO_SIZE]) {
  test(`keeps the proportions of a ${size.width} × ${size.height} logo`, async ({page}) => {
    const profile = buildProfile({logoLocalUri: await drawLogo(page, size)});

    await printQuote(page, buildData({profile, bids: [SAMPLE_BID]}));

    const {width, height} = await page.locator('img').boundingBox();
    expect(width / height).toBeCloseTo(size.width / size.height, 1);
  });
}
