import * as v from 'valibot';
import {mapKeysToObject} from '~domain/collections';
import {formatNumberInput} from '~domain/numbers';
import {createNumberInputSchema} from '~domain/schemas/inputs';
import {productionRateSchema, TASK_KEYS} from '~domain/schemas/rates';

export const productionRatesFormSchema = v.object(
  v.entriesFromList(TASK_KEYS, createNumberInputSchema(productionRateSchema)),
);

export const getProductionRateInputs = ({productionRates}) =>
  mapKeysToObject(TASK_KEYS, task => formatNumberInput(productionRates[task]));
