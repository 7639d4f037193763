import './fastRefresh';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import App from '~App';
import {seedStore} from '~dev/seedStore';
import {createStore} from '~redux/store';
import ControlPanel from './ControlPanel';
import {createPreviewServices} from './createPreviewServices';
import PhoneFrame from './PhoneFrame';

// As on a phone, this hides inactive tabs. Otherwise they stay focusable beneath the active one.
enableScreens();

// A TextInput's ref is the DOM element here, which has another name for this method.
HTMLInputElement.prototype.setSelection = HTMLInputElement.prototype.setSelectionRange;

const services = createPreviewServices();
const store = createStore(services);
const seedData = (data, entitlement) => store.dispatch(seedStore(data, entitlement));

// For the end-to-end tests and the browser's console.
window.preview = {services, store, seedData};

createRoot(document.getElementById('phone')).render(
  <PhoneFrame>
    <App services={services} store={store} />
  </PhoneFrame>,
);
createRoot(document.getElementById('panel')).render(
  <ControlPanel services={services} onSeedData={seedData} />,
);
