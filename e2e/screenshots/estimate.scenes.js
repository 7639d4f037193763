import {test} from '@playwright/test';
import {buildBid, buildData, buildLineItem, buildSection} from '~dev/builders';
import {buildLongTextData, buildSampleData} from '~dev/sampleData';
import {POOL_DECK, STEPS, WALL} from '~test/estimate/sampleSections';
import {fillField, openApp, openBid, openSetting, pressButton, pressControl} from '../support/app';
import {captureScreen} from '../support/captureScreen';

const openSection = async (page, section) => {
  await openBid(page, buildData({bids: [buildBid({sections: [section]})]}));
  await pressButton(page, /^(Slab|Pool deck|Wall|Steps),/);
};

const openNewSection = async page => {
  await openBid(page, buildData({bids: [buildBid({sections: []})]}));
  await pressButton(page, 'Add Section');
};

test('Section Editor', async ({page}) => {
  await openBid(page, buildSampleData());
  await pressButton(page, /^Driveway,/);
  await captureScreen(page, 'section', {fullHeight: 2100});

  await fillField(page, 'Thickness', '1');
  await captureScreen(page, 'section-error');
});

test('A new section from a template', async ({page}) => {
  await openNewSection(page);
  await captureScreen(page, 'section-new');

  await fillField(page, 'Length, feet', '30');
  await fillField(page, 'Width, feet', '12');
  await pressControl(page, 'radio', 'Garage slab');
  await captureScreen(page, 'section-template', {fullHeight: 2300});
});

[
  {sceneName: 'circle', choices: ['Circle']},
  {sceneName: 'centerline', choices: ['Curved']},
  {sceneName: 'radii', choices: ['Curved', 'By radii']},
  {sceneName: 'l-shape', choices: ['L-shape']},
  {sceneName: 'flared', choices: ['Flared']},
  {sceneName: 'pool-deck', choices: ['Pool deck']},
  {sceneName: 'footing', choices: ['Footing']},
  {sceneName: 'steps', choices: ['Steps']},
].forEach(({sceneName, choices}) =>
  test(`Measuring guide: ${sceneName}`, async ({page}) => {
    await openNewSection(page);
    for (const choice of choices) {
      await pressControl(page, 'radio', choice);
    }
    await captureScreen(page, `section-guide-${sceneName}`);
  }),
);

Object.entries({
  'pool-deck': {...POOL_DECK, hasMesh: true},
  steps: {...STEPS, landingDepthFt: 3},
  unmeasured: buildSection({lengthFt: Math.sqrt(500), widthFt: Math.sqrt(500), isMeasured: false}),
}).forEach(([sceneName, section]) =>
  test(`A saved section: ${sceneName}`, async ({page}) => {
    await openSection(page, section);
    await captureScreen(page, `section-${sceneName}`);
  }),
);

test('A tall wall on a footing', async ({page}) => {
  await openSection(page, {...WALL, heightFt: 6});
  await captureScreen(page, 'section-wall', {fullHeight: 1350});

  await pressButton(page, /^Add a footing/);
  await fillField(page, 'Width', '20');
  await fillField(page, 'Depth', '10');
  await captureScreen(page, 'section-footing');
});

test('The largest slab', async ({page}) => {
  const rebar = {enabled: true, barSize: '#4', spacingIn: 4};
  await openSection(page, buildSection({lengthFt: 10_000, widthFt: 10_000, rebar}));
  await captureScreen(page, 'section-largest');

  await pressButton(page, 'Save');
  await pressButton(page, 'Material List');
  await captureScreen(page, 'materials-largest');
});

test('The menu of a section with a long name', async ({page}) => {
  await openBid(page, buildLongTextData());
  await pressButton(page, /^North parking lot/);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'section-menu');

  await pressButton(page, 'Save as template');
  await captureScreen(page, 'section-save-template');
});

test('Material List', async ({page}) => {
  await openBid(page, buildSampleData());
  await pressButton(page, 'Material List');
  await captureScreen(page, 'materials', {fullHeight: 1300});
});

test('Material List without sections', async ({page}) => {
  await openBid(page, buildData({bids: [buildBid({sections: [], lineItems: [buildLineItem()]})]}));
  await pressButton(page, 'Material List');
  await captureScreen(page, 'materials-empty');
});

test('Section templates', async ({page}) => {
  await openApp(page, {data: buildData()});
  await openSetting(page, 'Section templates');
  await captureScreen(page, 'templates');
});

test('Section templates, all deleted', async ({page}) => {
  await openApp(page, {data: buildData({settings: {sectionTemplates: []}})});
  await openSetting(page, 'Section templates');
  await captureScreen(page, 'templates-empty');
});
