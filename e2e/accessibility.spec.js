import {expect, test} from '@playwright/test';
import {buildSampleData} from '~dev/sampleData';
import {getVisibleText, openApp, openTab, pressButton} from './support/app';
import {findSeriousViolations} from './support/findSeriousViolations';

const scanScreen = async (page, expectedText) => {
  await getVisibleText(page, expectedText).waitFor();
  return findSeriousViolations(page);
};

test.describe('axe finds no serious violation', () => {
  test.beforeEach(({page}) => openApp(page, {data: buildSampleData()}));

  test('on Bids', async ({page}) => {
    expect(await scanScreen(page, 'Alvarez')).toEqual([]);
  });

  test('on Bid Detail', async ({page}) => {
    await pressButton(page, /^Alvarez/);

    expect(await scanScreen(page, 'Cost breakdown')).toEqual([]);
  });

  test('on the Section Editor', async ({page}) => {
    await pressButton(page, /^Alvarez/);
    await pressButton(page, /^Driveway,/);

    expect(await scanScreen(page, 'Joint spacing')).toEqual([]);
  });

  test('on Quote Preview', async ({page}) => {
    await pressButton(page, /^Alvarez/);
    await pressButton(page, 'Preview Quote');

    expect(await scanScreen(page, 'Valid through')).toEqual([]);
  });

  test('on Quick Bid', async ({page}) => {
    await openTab(page, 'Quick Bid');

    expect(await scanScreen(page, 'Convert to Bid')).toEqual([]);
  });
});
