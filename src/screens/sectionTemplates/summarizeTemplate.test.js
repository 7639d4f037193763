import {buildSection} from '~dev/builders';
import {getTemplateOptions} from '~domain/sections';
import {FOOTING, STEPS, WALL} from '~test/estimate/sampleSections';
import {summarizeTemplate} from './summarizeTemplate';

test.each([
  [
    '4 in slab · Joints at 5 ft · No base · Broom',
    buildSection({jointSpacingFt: 5, addOns: ['broom']}),
  ],
  ['8 in wall · #4 rebar', WALL],
  ['Footing · 3 #5 bars', FOOTING],
  ['Steps · Stamped', {...STEPS, addOns: ['stamped']}],
])('summarizes a template as %j', (expectedSummary, section) => {
  expect(summarizeTemplate({options: getTemplateOptions(section)})).toBe(expectedSummary);
});
