import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {PAGE_MARGIN_IN} from '~domain/quote';
import {lightPalette} from '~theme';
import {createSerialQueue} from '~utils/createSerialQueue';
import {withTimeout} from '~utils/withTimeout';
import {assertFileName} from './assertFileName';
import {withServiceError} from './withServiceError';

const POINTS_PER_INCH = 72;

const US_LETTER = {width: 8.5 * POINTS_PER_INCH, height: 11 * POINTS_PER_INCH};

// Android takes these from the CSS. iOS ignores its @page margin, which `padding` must equal, and
// by default omits backgrounds and fills the page with beige.
const IOS_PAGE_STYLE = {
  padding: PAGE_MARGIN_IN * POINTS_PER_INCH,
  shouldPrintBackgrounds: true,
  bgColor: lightPalette.surface,
};

// iOS never settles if its web view fails. Android refuses new calls until its own 30 s timeout.
const TIMEOUT_MS = 35000;

const generateFile = async ({html, fileName}) => {
  assertFileName(fileName);
  // With no `directory` the file goes to the cache, the one place that Android can share it from.
  const conversion = generatePDF({
    html,
    // Android appends random digits, which would otherwise read as part of the bid number.
    fileName: Platform.OS === 'android' ? `${fileName}_` : fileName,
    ...US_LETTER,
    ...IOS_PAGE_STYLE,
  });
  const {filePath} = await withTimeout(conversion, TIMEOUT_MS);
  return filePath;
};

export const createPdf = () => {
  // The library converts one document at a time: on iOS a second call replaces the first.
  const enqueue = createSerialQueue();

  return {createFile: withServiceError(request => enqueue(() => generateFile(request)))};
};
