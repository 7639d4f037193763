import {DEFAULT_RATES} from '~domain/estimate';
import useScreenForm from '~hooks/forms/useScreenForm';
import useSettings from '~hooks/settings/useSettings';
import RatesFormScreen from './RatesFormScreen';
import UnitPriceFields from './UnitPriceFields';
import {getUnitPriceInputs, unitPricesFormSchema} from './unitPricesForm';

const UnitPricesScreen = () => {
  const {settings, saveSettings} = useSettings();
  const form = useScreenForm(unitPricesFormSchema, getUnitPriceInputs(settings.rates));
  const {productionRates} = settings.rates;

  const savePrices = prices =>
    saveSettings({rates: {...prices, productionRates}, hasReviewedPrices: true});

  const resetPrices = () => {
    saveSettings({rates: {...DEFAULT_RATES, productionRates}, hasReviewedPrices: false});
    form.resetInputs(getUnitPriceInputs(DEFAULT_RATES));
  };

  return (
    <RatesFormScreen
      form={form}
      title="Unit prices"
      subtitle="Your cost, before markup"
      isReviewed={settings.hasReviewedPrices}
      onSave={savePrices}
      onReset={resetPrices}>
      <UnitPriceFields form={form} />
    </RatesFormScreen>
  );
};

export default UnitPricesScreen;
