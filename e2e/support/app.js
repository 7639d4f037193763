import {buildEntitlement, TEST_NOW} from '~dev/builders';
import {DOUBLE_TAP_INTERVAL_MS} from '~hooks/ui/useSinglePress';

/**
 * Opens the preview with a running clock that starts at TEST_NOW: a fresh install, or with `data`
 * the phone of a subscriber. `entitlement` holds the overrides of `buildEntitlement`.
 */
export const openApp = async (page, {data, entitlement} = {}) => {
  // Without Fast Refresh, saving a file cannot reload the page under a test.
  await page.routeWebSocket(/\/hot$/, () => {});
  await page.clock.setSystemTime(TEST_NOW);
  await page.goto(process.env.PREVIEW_URL);
  if (data) {
    await page.evaluate(
      seed => window.preview.seedData(...seed),
      [data, buildEntitlement(entitlement, TEST_NOW)],
    );
  }
};

/** `name` is the control's whole accessibility label, or a RegExp for it. */
export const pressControl = async (page, role, name) => {
  await page.getByRole(role, {name, exact: true}).last().click();
  // Otherwise the app could ignore the next press as the second of a double tap.
  await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
};

export const pressButton = (page, name) => pressControl(page, 'button', name);

export const openTab = (page, name) => pressControl(page, 'tab', name);

export const openSetting = async (page, title) => {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(title));
};

/** Opens the preview with `data`, and then its first bid. */
export const openBid = async (page, data) => {
  await openApp(page, {data});
  await pressButton(page, new RegExp(`^${data.bids[0].customer.name}`));
};

export const fillField = (page, label, text) =>
  page.getByRole('textbox', {name: label, exact: true}).last().fill(text);

/** Screens beneath the top one stay in the page, so text is looked up among what is visible. */
export const getVisibleText = (page, text) => page.getByText(text).filter({visible: true}).first();
