import {createServiceError} from '~services/createServiceError';

export const createFakeLinks = () => {
  const openLink = async (method, target) => {
    if (links.outcome === 'failed') {
      throw createServiceError('failed', `No app handles ${method}('${target}').`);
    }
    links.opened.push({method, target});
  };

  const links = {
    outcome: 'completed',
    /** One `{method, target}` for each link that opened. */
    opened: [],

    openUrl: url => openLink('openUrl', url),
    openDialer: phone => openLink('openDialer', phone),
    openSms: phone => openLink('openSms', phone),
    openMail: email => openLink('openMail', email),
    openMap: address => openLink('openMap', address),
  };
  return links;
};
