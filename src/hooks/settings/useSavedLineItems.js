import {v4 as createId} from 'uuid';
import {removeById, upsertById} from '~domain/collections';
import {addSavedLineItem} from '~domain/lineItems';
import useSettings from './useSettings';

const useSavedLineItems = () => {
  const {settings, saveSettings} = useSettings();
  const {savedLineItems} = settings;
  const saveList = items => saveSettings({savedLineItems: items});

  return {
    savedLineItems,
    addSavedLineItem: fields => saveList(addSavedLineItem(savedLineItems, fields, createId())),
    updateSavedLineItem: savedLineItem => saveList(upsertById(savedLineItems, savedLineItem)),
    deleteSavedLineItem: id => saveList(removeById(savedLineItems, id)),
  };
};

export default useSavedLineItems;
