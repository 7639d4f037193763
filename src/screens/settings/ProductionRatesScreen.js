import {NumberField} from '~components/Form';
import {DEFAULT_RATES, TASKS} from '~domain/estimate';
import {TASK_KEYS} from '~domain/schemas/rates';
import useScreenForm from '~hooks/forms/useScreenForm';
import useSettings from '~hooks/settings/useSettings';
import {getProductionRateInputs, productionRatesFormSchema} from './productionRatesForm';
import RatesFormScreen from './RatesFormScreen';

const TASK_HINTS = {
  tearout: 'For 4 in concrete. Thicker concrete takes longer in proportion.',
  wall_form: 'Both faces of a wall count.',
  steps: 'Feet of riser: three steps 4 ft wide are 12 ft.',
};

const ProductionRatesScreen = () => {
  const {settings, saveSettings} = useSettings();
  const form = useScreenForm(productionRatesFormSchema, getProductionRateInputs(settings.rates));

  const saveRates = productionRates =>
    saveSettings({rates: {...settings.rates, productionRates}, hasReviewedProductionRates: true});

  const resetRates = () => {
    const {productionRates} = DEFAULT_RATES;
    saveSettings({rates: {...settings.rates, productionRates}, hasReviewedProductionRates: false});
    form.resetInputs(getProductionRateInputs(DEFAULT_RATES));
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
