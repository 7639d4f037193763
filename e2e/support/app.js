import {buildEntitlement} from '~test/builders';

/** Opens the preview: a fresh install, or with `data` the phone of a subscriber. */
export const openApp = async (page, {data, entitlement = buildEntitlement()} = {}) => {
  // Without Fast Refresh, saving a file cannot reload the page under a test.
  await page.routeWebSocket(/\/hot$/, () => {});
  await page.goto(process.env.PREVIEW_URL);
  if (data) {
    await page.evaluate(seed => window.preview.seedData(...seed), [data, entitlement]);
  }
};

// A pause between taps, as a person makes: the app takes two at once for a double tap.
const TAP_DELAY_MS = 100;

/** `name` is the control's whole accessibility label, or a RegExp for it. */
export const pressControl = (page, role, name) =>
  page.getByRole(role, {name, exact: true}).last().click({delay: TAP_DELAY_MS});

export const pressButton = (page, name) => pressControl(page, 'button', name);

export const openTab = (page, name) => pressControl(page, 'tab', name);

export const openSetting = async (page, title) => {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(title));
};

export const fillField = (page, label, text) =>
  page.getByRole('textbox', {name: label, exact: true}).last().fill(text);

/** Screens beneath the top one stay in the page, so text is looked up among what is visible. */
export const getVisibleText = (page, text) => page.getByText(text).filter({visible: true}).first();
