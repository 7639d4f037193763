import {assertFilePath} from './assertFilePath';
import {resolveOutcome} from './resolveOutcome';

export const createFakePrinting = () => {
  const printing = {
    outcome: 'completed',
    /** One `{filePath, jobName}` for each print dialog that opened. */
    jobs: [],

    printFile: async ({filePath, jobName}) => {
      assertFilePath(filePath);
      const result = resolveOutcome(printing.outcome);
      printing.jobs.push({filePath, jobName});
      return result;
    },
  };
  return printing;
};
