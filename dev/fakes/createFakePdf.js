import {createServiceError} from '~services/createServiceError';
import {assertFileName} from '~services/device/assertFileName';

export const createFakePdf = () => {
  const pdf = {
    outcome: 'completed',
    files: [],

    createFile: async ({html, fileName}) => {
      assertFileName(fileName);
      if (pdf.outcome === 'failed') {
        throw createServiceError('failed', "pdf.outcome is set to 'failed'.");
      }
      const filePath = `/cache/${fileName}.pdf`;
      pdf.files.push({html, fileName, filePath});
      return filePath;
    },
  };
  return pdf;
};
