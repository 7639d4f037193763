import {screen} from '@testing-library/react-native';
import {fillField, openSetting, pressButton} from '~test/actions/controls';
import {renderApp} from '~test/renderApp';

const openTemplates = async settings => {
  const {store} = await renderApp({settings});
  await openSetting('Section templates');
  return {getNames: () => store.getState().settings.sectionTemplates.map(({name}) => name)};
};

test('renames a template', async () => {
  const {getNames} = await openTemplates();
  await pressButton(/^Sidewalk/);

  await pressButton('Rename');
  await fillField('Template name', ' City walk ');
  await pressButton('Save');

  expect(getNames()).toEqual(['Driveway', 'Patio', 'City walk', 'Stamped patio', 'Garage slab']);
});

test("refuses another template's name", async () => {
  await openTemplates();
  await pressButton(/^Sidewalk/);

  await pressButton('Rename');
  await fillField('Template name', 'patio');

  expect(screen.getByText('Another template has this name')).toBeOnTheScreen();
});

test('deletes a template after a confirmation', async () => {
  const {getNames} = await openTemplates();
  await pressButton(/^Sidewalk/);

  await pressButton('Delete');
  await pressButton('Delete template');

  expect(getNames()).toEqual(['Driveway', 'Patio', 'Stamped patio', 'Garage slab']);
});

test('restores the default templates from the empty state', async () => {
  const {getNames} = await openTemplates({sectionTemplates: []});

  await pressButton('Add the starter set');

  expect(getNames()).toEqual(['Driveway', 'Patio', 'Sidewalk', 'Stamped patio', 'Garage slab']);
});
