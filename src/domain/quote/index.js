export {buildQuote} from './content';
export {renderQuoteHtml} from './html';
export {readAspectRatio} from './imageSize';
export {buildQuoteMessage} from './message';
