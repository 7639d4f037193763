// React Native sets this up on a phone. It must run before React DOM loads.
import HMRClient from 'metro-runtime/modules/HMRClient';
import RefreshRuntime from 'react-refresh/runtime';

RefreshRuntime.injectIntoGlobalHook(window);
window.__ReactRefresh = {...RefreshRuntime, performFullRefresh: () => location.reload()};

const client = new HMRClient(`ws://${location.host}/hot`);
const entryPoints = [document.getElementById('bundle').src];
client.send(JSON.stringify({type: 'register-entrypoints', entryPoints}));
client.on('error', error => console.error(error.message));
client.enable();
