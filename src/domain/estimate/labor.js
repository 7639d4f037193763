import {mapKeysToObject} from '../collections';
import {TASK_KEYS} from '../schemas/rates';

/** A task's production rate is in `unit` per crew hour. */
export const TASKS = {
  form: {label: 'Set forms', unit: 'ft', quantityKey: 'formsFt'},
  pour_finish: {label: 'Pour and finish', unit: 'ft²', quantityKey: 'slabSqft'},
  tearout: {label: 'Tear out', unit: 'ft²', quantityKey: 'tearOutSqft'},
  rebar: {label: 'Tie rebar', unit: 'ft', quantityKey: 'rebarFt'},
  prep: {label: 'Prep base', unit: 'ft²', quantityKey: 'baseSqft'},
  wall: {label: 'Pour walls and footings', unit: 'yd³', quantityKey: 'wallPourYd'},
  wall_form: {label: 'Form walls', unit: 'ft²', quantityKey: 'wallFormsSqft'},
  steps: {label: 'Form and finish steps', unit: 'ft', quantityKey: 'riserFt'},
  excavation: {label: 'Dig', unit: 'yd³', quantityKey: 'soilYd'},
};

export const calculateLaborHoursByTask = (quantities, productionRates) =>
  mapKeysToObject(TASK_KEYS, task => quantities[TASKS[task].quantityKey] / productionRates[task]);
