import RNPrint from 'react-native-print';
import {printing} from './printing';

jest.mock('react-native-print', () => ({print: jest.fn()}));

const JOB = {filePath: '/cache/Quote-12.pdf', jobName: 'Quote #12'};

test('passes the path without a scheme', async () => {
  await printing.printFile(JOB);

  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: '/cache/Quote-12.pdf',
    jobName: 'Quote #12',
  });
});

test('reports a printed job on iOS, and any job on Android, as not cancelled', async () => {
  RNPrint.print.mockResolvedValue('Quote #12');

  expect(await printing.printFile(JOB)).toEqual({isCancelled: false});
});

test('reports a dismissed iOS dialog as cancelled', async () => {
  RNPrint.print.mockResolvedValue(undefined);

  expect(await printing.printFile(JOB)).toEqual({isCancelled: true});
});

test('rejects when the file cannot be printed', async () => {
  RNPrint.print.mockRejectedValue(new Error('File not found'));

  await expect(printing.printFile(JOB)).rejects.toMatchObject({
    code: 'failed',
    message: 'File not found',
  });
});
