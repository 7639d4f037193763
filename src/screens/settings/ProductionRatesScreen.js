import * as v from 'valibot';
import {NumberField} from '~components/Form';
import {DEFAULT_RATES, TASKS} from '~domain/estimate';
import {formatNumberInput} from '~domain/numbers';
import {createNumberInputSchema} from '~domain/schemas/inputs';
import {productionRateSchema, TASK_KEYS} from '~domain/schemas/rates';
import useScreenForm from '~hooks/useScreenForm';
import useSettings from '~hooks/useSettings';
import RatesFormScreen from './RatesFormScreen';

const TASK_HINTS = {
  tearout: 'For 4 in concrete. Thicker concrete takes longer in proportion.',
  wall_form: 'Both faces of a wall count.',
  steps: 'Feet of riser: three steps 4 ft wide are 12 ft.',
};

const formSchema = v.object(
  v.entriesFromList(TASK_KEYS, createNumberInputSchema(productionRateSchema)),
);

const getInputs = ({productionRates}) =>
  Object.fromEntries(TASK_KEYS.map(task => [task, formatNumberInput(productionRates[task])]));

const ProductionRatesScreen = () => {
  const {settings, saveSettings} = useSettings();
  const form = useScreenForm(formSchema, getInputs(settings.rates));

  const saveRates = productionRates =>
    saveSettings({rates: {...settings.rates, productionRates}, hasReviewedProductionRates: true});

  const resetRates = () => {
    const {productionRates} = DEFAULT_RATES;
    saveSettings({rates: {...settings.rates, productionRates}, hasReviewedProductionRates: false});
    form.resetInputs(getInputs(DEFAULT_RATES));
  };

  return (
    <RatesFormScreen
      form={form}
      title="Production rates"
      subtitle="How fast your crew works"
      isReviewed={settings.hasReviewedProductionRates}
      onSave={saveRates}
      onReset={resetRates}>
      {TASK_KEYS.map(task => (
        <NumberField
          key={task}
          form={form}
          name={task}
          label={TASKS[task].label}
          unit={`${TASKS[task].unit} per crew hour`}
          hint={TASK_HINTS[task]}
        />
      ))}
    </RatesFormScreen>
  );
};

export default ProductionRatesScreen;
