export {buildQuote} from './content';
export {renderQuoteHtml} from './html';
export {readAspectRatio} from './aspectRatio';
export {buildQuoteMessage} from './message';
export {PAGE_MARGIN_IN} from './stylesheet';
