import {screen} from '@testing-library/react-native';
import {buildBid, buildSection} from '~dev/builders';
import {
  fillField,
  fillFields,
  getHeading,
  pressButton,
  pressControl,
  selectMenuItem,
} from '~test/actions/controls';
import {openNewSection, openSlab} from '~test/actions/sections';
import {expireTrial} from '~test/clock';

const saveAsTemplate = async name => {
  await selectMenuItem('Save as template');
  await fillField('Template name', name);
  await pressButton('Save');
};

const addFootingToNewWall = async () => {
  const app = await openNewSection();
  await pressControl('radio', 'Wall');
  await fillFields({'Length, feet': '40', 'Length, inches': '6', 'Height, feet': '3'});
  await pressButton(/^Add a footing/);
  return app;
};

test('changes nothing when an untouched section is saved', async () => {
  const {getBid} = await openSlab({priceOverrideCents: 300000});

  await pressButton('Save');

  expect(getHeading('Alvarez')).toBeOnTheScreen();
  expect(getBid()).toEqual(buildBid({priceOverrideCents: 300000}));
});

test('asks before discarding an edit', async () => {
  await openSlab();
  await fillField('Width, feet', '21');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saves nothing once the trial has ended', async () => {
  const {getBid} = await openSlab();
  await fillField('Width, feet', '21');
  expireTrial();

  await pressButton('Save');

  expect(getHeading('Your free trial has ended')).toBeOnTheScreen();
  expect(getBid().sections[0].widthFt).toBe(20);
});

test.each([
  [/^Keep my price/, 300000],
  [/^Use calculated price/, null],
])('saves a change under a price override with %s', async (answer, expectedOverrideCents) => {
  const {getBid} = await openSlab({priceOverrideCents: 300000});
  await fillField('Width, feet', '25');

  await pressButton('Save');
  await pressButton(answer);

  expect(getBid()).toMatchObject({
    priceOverrideCents: expectedOverrideCents,
    sections: [{widthFt: 25}],
  });
});

test('keeps the edit on screen when the price override confirmation is dismissed', async () => {
  await openSlab({priceOverrideCents: 300000});
  await fillField('Width, feet', '25');

  await pressButton('Save');
  await pressButton('Close');

  expect(screen.getByLabelText('Width, feet')).toHaveDisplayValue('25');
});

test('saves a section and then edits its duplicate', async () => {
  const {getBid} = await openSlab();
  await fillField('Name on the quote', 'Pad');

  await selectMenuItem('Duplicate');
  await fillField('Width, feet', '10');
  await pressButton('Save');

  expect(getBid().sections).toMatchObject([
    {name: 'Pad', widthFt: 20},
    {name: 'Pad copy', widthFt: 10},
  ]);
});

test('refuses a duplicate beyond 200 sections', async () => {
  const pads = Array.from({length: 199}, (_, index) =>
    buildSection({id: `pad-${index}`, name: 'Pad'}),
  );
  const {getBid} = await openSlab({sections: [buildSection(), ...pads]});

  await selectMenuItem('Duplicate');

  expect(screen.getByText(/^A bid holds up to 200 sections/)).toBeOnTheScreen();
  expect(getBid().sections).toHaveLength(200);
});

test.each([
  ['Delete section', 0],
  ['Cancel', 1],
])('answering Delete with %j leaves %d sections', async (answer, expectedCount) => {
  const {getBid} = await openSlab();

  await selectMenuItem('Delete');
  await pressButton(answer);

  expect(getBid().sections).toHaveLength(expectedCount);
});

test('saves a wall before its footing opens', async () => {
  const {getBid} = await addFootingToNewWall();

  expect(getBid().sections).toMatchObject([{kind: 'wall', lengthFt: 40.5}]);
});

test('gives a footing the length of its wall', async () => {
  const {getBid} = await addFootingToNewWall();

  await fillFields({Width: '20', Depth: '10'});
  await pressButton('Save');

  expect(getBid().sections[1]).toMatchObject({kind: 'footing', lengthFt: 40.5});
});

test('takes the name and options of a template and keeps the typed dimensions', async () => {
  const {getBid} = await openNewSection();
  await fillFields({'Length, feet': '40', 'Width, feet': '4'});

  await pressControl('radio', 'Sidewalk');
  await pressButton('Save');

  expect(getBid().sections).toMatchObject([
    {name: 'Sidewalk', lengthFt: 40, widthFt: 4, jointSpacingFt: 5, addOns: ['broom']},
  ]);
});

test('keeps a typed thickness through any choice of template', async () => {
  await openNewSection();
  await fillField('Thickness', '6');

  await pressControl('radio', 'Patio');
  await pressControl('radio', 'Driveway');

  expect(screen.getByLabelText('Thickness')).toHaveDisplayValue('6');
});

test('drops the options of a template when another is chosen', async () => {
  await openNewSection();
  await pressControl('radio', 'Garage slab');

  await pressControl('radio', 'Patio');

  expect(screen.getByRole('switch', {name: 'Thickened edge'})).not.toBeChecked();
});

test('starts a new section from a saved template', async () => {
  await openSlab();
  await fillField('Thickness', '6');
  await saveAsTemplate('RV pad');
  await pressButton('Save');

  await pressButton('Add Section');
  await pressControl('radio', 'RV pad');

  expect(screen.getByLabelText('Thickness')).toHaveDisplayValue('6');
});

test('replaces a template of the same name after a confirmation', async () => {
  const {store} = await openSlab({sections: [buildSection({thicknessIn: 6})]});

  await saveAsTemplate('driveway');
  await pressButton('Replace template');

  expect(store.getState().settings.sectionTemplates[0]).toMatchObject({
    id: 'driveway',
    options: {thicknessIn: 6},
  });
});
