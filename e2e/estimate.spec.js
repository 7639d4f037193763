import {expect, test} from '@playwright/test';
import {buildBid, buildData, buildSection} from '~dev/builders';
import {
  fillField,
  getVisibleText,
  openApp,
  openBid,
  pressButton,
  pressControl,
} from './support/app';

const startFirstBid = async page => {
  await fillField(page, 'Company name', 'Keystone Flatwork');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start free trial');
  await pressButton(page, 'New Bid');
  await fillField(page, 'Customer name', 'Alvarez');
  await pressButton(page, 'Save');
};

const addDriveway = async page => {
  await pressButton(page, 'Add Section');
  await fillField(page, 'Length, feet', '40');
  await fillField(page, 'Length, inches', '6');
  await fillField(page, 'Width, feet', '20');
  await pressControl(page, 'switch', 'Rebar');
  await pressControl(page, 'switch', 'Tear-out');
  await pressControl(page, 'checkbox', 'Broom');
  await pressButton(page, 'Save');
};

const addCurvedWalk = async page => {
  await pressButton(page, 'Add Section');
  await pressControl(page, 'radio', 'Curved');
  await pressControl(page, 'radio', 'By radii');
  await fillField(page, 'Inner radius, feet', '14');
  await fillField(page, 'Outer radius, feet', '18');
  await fillField(page, 'Sweep', '90');
  await fillField(page, 'Joint spacing', '5');
  await pressControl(page, 'checkbox', 'Broom');
  await pressButton(page, 'Save');
};

const addRoundPatio = async page => {
  await pressButton(page, 'Add Section');
  await pressControl(page, 'radio', 'Circle');
  await fillField(page, 'Diameter, feet', '16');
  await pressControl(page, 'switch', 'Rebar');
  await page.getByRole('combobox', {name: 'Bar size'}).selectOption('#3');
  await pressControl(page, 'checkbox', 'Stamped');
  await pressControl(page, 'checkbox', 'Colored');
  await pressControl(page, 'checkbox', 'Sealer');
  await pressButton(page, 'Save');
};

const addPermitAndTax = async page => {
  await pressButton(page, 'Add Extra');
  await pressControl(page, 'radio', 'Permit');
  await pressButton(page, 'Save');
  await pressButton(page, /tax/i);
  await fillField(page, 'Tax', '6.25');
  await pressButton(page, 'Save');
};

test('keeps a job that is entered after the first launch across a reload', async ({page}) => {
  await openApp(page);
  await startFirstBid(page);
  await addDriveway(page);
  await addCurvedWalk(page);
  await addRoundPatio(page);
  await addPermitAndTax(page);
  await pressButton(page, 'Back');

  await page.reload();
  await pressButton(page, /^Alvarez/);

  await expect(getVisibleText(page, '$16,663.90')).toBeVisible();
  await expect(page.getByRole('group', {name: '15.25 yd³ to order'})).toBeVisible();
  await expect(getVisibleText(page, '77 sticks')).toBeVisible();
});

test('keeps the totals and Save in view for a 10,000 ft slab with bars at 4 in', async ({page}) => {
  const rebar = {enabled: true, barSize: '#4', spacingIn: 4};
  const section = buildSection({lengthFt: 10_000, widthFt: 10_000, rebar});
  await openBid(page, buildData({bids: [buildBid({sections: [section]})]}));

  await pressButton(page, /^Slab,/);

  await expect(page.getByRole('button', {name: 'Save', exact: true})).toBeInViewport({ratio: 1});
  await expect(getVisibleText(page, 'crew hours')).toBeInViewport({ratio: 1});
});
