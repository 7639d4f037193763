import {createServiceError} from '~services/createServiceError';
import {assertFilePath} from './assertFilePath';
import {resolveOutcome} from './resolveOutcome';

export const createFakeSharing = () => {
  const openComposer = (method, content) => {
    // Without a message, the iOS composer neither opens nor reports a result.
    if (!content.message) {
      throw createServiceError('failed', `${method} requires a message.`);
    }
    const result = resolveOutcome(sharing.outcome);
    sharing.sent.push({method, ...content});
    return result;
  };

  const sharing = {
    outcome: 'completed',
    /** One `{method, ...content}` for each composer or share sheet that opened. */
    sent: [],

    sendEmail: async content => {
      assertFilePath(content.filePath);
      return openComposer('sendEmail', content);
    },

    sendSms: async content => {
      if (!content.imageUri?.startsWith('data:image/')) {
        throw createServiceError('failed', 'imageUri must be the data: URI of an image.');
      }
      return openComposer('sendSms', content);
    },

    shareFile: async content => {
      assertFilePath(content.filePath);
      return openComposer('shareFile', content);
    },

    shareText: async content => openComposer('shareText', content),
  };
  return sharing;
};
