import useServices from '~hooks/useServices';
import useToast from './useToast';

/** Opens the phone's other apps, and tells the user when one is missing. */
const useLinks = () => {
  const {links} = useServices();
  const showToast = useToast();

  const withFailureToast = (openLink, appName) => target =>
    openLink(target).catch(() => showToast(`Couldn't open ${appName} on this phone.`, 'error'));

  return {
    openUrl: withFailureToast(links.openUrl, 'a browser'),
    openDialer: withFailureToast(links.openDialer, 'a calling app'),
    openSms: withFailureToast(links.openSms, 'a texting app'),
    openMail: withFailureToast(links.openMail, 'an email app'),
    openMap: withFailureToast(links.openMap, 'a map'),
  };
};

export default useLinks;
