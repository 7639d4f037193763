import * as v from 'valibot';
import {buildSection} from '~dev/builders';
import {FOOTING} from '~test/estimate/sampleSections';
import {sectionTemplateSchema} from '../schemas/section';
import {DEFAULT_SECTION_TEMPLATES, getTemplateOptions} from '.';

test.each(DEFAULT_SECTION_TEMPLATES)('ships a valid $name template', template => {
  expect(v.parse(sectionTemplateSchema, template)).toEqual(template);
});

test('keeps only the kind and options of a section', () => {
  expect(getTemplateOptions({...FOOTING, formsFt: 88})).toEqual({
    kind: 'footing',
    wastePct: 0,
    rebar: {enabled: true, barSize: '#5', barCount: 3},
  });
});

test.each(['id', 'name', 'shape', 'lengthFt', 'formsFt', 'isMeasured'])(
  "drops a slab's %s",
  key => {
    expect(getTemplateOptions(buildSection({formsFt: 50}))).not.toHaveProperty(key);
  },
);

test('clears the tear-out area', () => {
  const section = buildSection({tearOut: {enabled: true, thicknessIn: 6, areaSqft: 250}});

  expect(getTemplateOptions(section).tearOut).toEqual({
    enabled: true,
    thicknessIn: 6,
    areaSqft: null,
  });
});
