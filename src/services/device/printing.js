import RNPrint from 'react-native-print';
import {withServiceError} from './withServiceError';

const printFile = async ({filePath, jobName}) => {
  // A cancel resolves with no value on iOS. Android resolves with the job's name either way.
  const printedJobName = await RNPrint.print({filePath, jobName});
  return {isCancelled: !printedJobName};
};

export const printing = {printFile: withServiceError(printFile)};
