export {default as BrandHeader} from './BrandHeader';
export {default as Footer} from './Footer';
export {default as HeaderFrame} from './HeaderFrame';
export {default as HeaderPanel} from './HeaderPanel';
export {default as Screen} from './Screen';
export {default as StackHeader} from './StackHeader';
export {default as TabHeader} from './TabHeader';
