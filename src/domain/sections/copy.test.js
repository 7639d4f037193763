import {buildSection} from '~dev/builders';
import {copySection} from './copy';

test.each([
  ['marks the name of a copy', 'Driveway', 'Driveway copy'],
  ['leaves a copy of an unnamed section unnamed', '', ''],
  ['keeps a name that has no room for the mark', 'a'.repeat(196), 'a'.repeat(196)],
])('%s', (_description, name, expectedName) => {
  expect(copySection(buildSection({name}), 'section-2')).toEqual(
    buildSection({id: 'section-2', name: expectedName}),
  );
});
