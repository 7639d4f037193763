// A template's `options` are spread over the result of createSectionDefaults for their kind.
import * as v from 'valibot';
import {templateOptionsSchema} from '../schemas/section';
import {DEFAULT_FLATWORK_OPTIONS, DEFAULT_THICKENED_EDGE} from './defaults';

const createSlabTemplate = (id, name, options) => ({
  id,
  name,
  options: {...DEFAULT_FLATWORK_OPTIONS, ...options},
});

export const DEFAULT_SECTION_TEMPLATES = [
  createSlabTemplate('driveway', 'Driveway', {
    rebar: {enabled: true, barSize: '#4', spacingIn: 18},
    addOns: ['broom'],
  }),
  createSlabTemplate('patio', 'Patio', {hasMesh: true, addOns: ['broom']}),
  createSlabTemplate('sidewalk', 'Sidewalk', {jointSpacingFt: 5, addOns: ['broom']}),
  createSlabTemplate('stamped-patio', 'Stamped patio', {
    rebar: {enabled: true, barSize: '#3', spacingIn: 18},
    addOns: ['stamped', 'colored', 'sealer'],
  }),
  createSlabTemplate('garage-slab', 'Garage slab', {
    rebar: {enabled: true, barSize: '#4', spacingIn: 18},
    thickenedEdge: DEFAULT_THICKENED_EDGE,
  }),
];

/** Drops the id, name, shape, dimensions and quantity overrides of `section`. */
export const getTemplateOptions = section => {
  const options = v.parse(templateOptionsSchema, section);
  return options.tearOut ? {...options, tearOut: {...options.tearOut, areaSqft: null}} : options;
};
