import {v4 as createId} from 'uuid';
import {removeById, upsertById} from '~domain/collections';
import useSettings from './useSettings';

/** `saveRate` adds a rate that has no id, and replaces one that has. */
const useQuickRates = () => {
  const {settings, saveSettings} = useSettings();
  const {quickRates} = settings;

  return {
    quickRates,
    saveRate: rate => saveSettings({quickRates: upsertById(quickRates, {id: createId(), ...rate})}),
    deleteRate: rateId => saveSettings({quickRates: removeById(quickRates, rateId)}),
  };
};

export default useQuickRates;
