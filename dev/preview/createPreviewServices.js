import {createFakeBilling} from '~dev/fakes/createFakeBilling';
import {createFakeNetwork} from '~dev/fakes/createFakeNetwork';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createFakeStorage} from '~dev/fakes/createFakeStorage';
import {pickLogoFile} from './pickLogoFile';

const createLocalStorage = itemKey =>
  createFakeStorage({
    rows: JSON.parse(localStorage.getItem(itemKey)) ?? {},
    onChange: rows => localStorage.setItem(itemKey, JSON.stringify(rows)),
  });

const credentials = {
  getToken: async () => localStorage.getItem('token'),
  setToken: async token => localStorage.setItem('token', token),
  clearToken: async () => localStorage.removeItem('token'),
};

/** The fakes, with what a phone would keep saved across reloads, and the real API client. */
export const createPreviewServices = () => {
  const network = createFakeNetwork();

  return createFakeServices({
    billing: createFakeBilling({network, storage: createLocalStorage('billing')}),
    config: {apiUrl: `${location.origin}/api`},
    credentials,
    imagePicker: {pickLogo: pickLogoFile},
    network,
    storage: createLocalStorage('rows'),
  });
};
