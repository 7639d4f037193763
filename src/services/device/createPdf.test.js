import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {createPdf} from './createPdf';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const REQUEST = {html: '<p>Quote</p>', fileName: 'Quote-12'};

const mockUnsettledConversion = () => generatePDF.mockReturnValueOnce(new Promise(() => {}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  generatePDF.mockReset().mockResolvedValue({filePath: '/tmp/Quote-12.pdf'});
});

afterEach(() => {
  jest.clearAllTimers();
});

test('returns the path of the file', async () => {
  expect(await createPdf().createFile(REQUEST)).toBe('/tmp/Quote-12.pdf');
});

test('on iOS, renders white US Letter pages with 0.6 in margins into the cache', async () => {
  await createPdf().createFile(REQUEST);

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Quote</p>',
    fileName: 'Quote-12',
    width: 612,
    height: 792,
    padding: expect.closeTo(43.2),
    shouldPrintBackgrounds: true,
    bgColor: '#FFFFFF',
  });
});

test('on Android, separates the name from the digits that the system appends', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createPdf().createFile(REQUEST);

  expect(generatePDF.mock.lastCall[0].fileName).toBe('Quote-12_');
});

test.each(['Quote 12', 'Quote#12', '../Quote', 'Peña', 'Q1', undefined])(
  'rejects the file name %j',
  async fileName => {
    await expect(createPdf().createFile({...REQUEST, fileName})).rejects.toThrow(
      'fileName must match',
    );
  },
);

test('starts no conversion while another is running', async () => {
  mockUnsettledConversion();
  const pdf = createPdf();

  Promise.allSettled([pdf.createFile(REQUEST), pdf.createFile(REQUEST)]);
  await jest.advanceTimersByTimeAsync(34999);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('rejects a conversion that has not finished after 35 seconds', async () => {
  mockUnsettledConversion();

  const results = Promise.allSettled([createPdf().createFile(REQUEST)]);
  await jest.advanceTimersByTimeAsync(35000);

  expect(await results).toMatchObject([{reason: {code: 'failed'}}]);
});

test('runs the next conversion after one fails', async () => {
  generatePDF.mockRejectedValueOnce(new Error('Layout failed'));
  const pdf = createPdf();

  const results = await Promise.allSettled([pdf.createFile(REQUEST), pdf.createFile(REQUEST)]);

  expect(results).toMatchObject([{reason: {code: 'failed'}}, {value: '/tmp/Quote-12.pdf'}]);
});
