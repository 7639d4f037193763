export {createStore} from './createStore';
