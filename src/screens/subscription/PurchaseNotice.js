import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Notice} from '~components/Common';

const NOTICES = {
  offline: {
    tone: 'warning',
    icon: WifiOff,
    title: "You're offline",
    message: 'Try again when you have a signal.',
  },
  cancelled: {
    tone: 'neutral',
    icon: Info,
    title: 'Purchase cancelled',
    message: "You weren't charged.",
  },
  not_found: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore',
    message: 'No active subscription was found.',
  },
  failed: {
    tone: 'error',
    icon: CircleAlert,
    title: "That didn't go through",
    message: 'Try again in a moment.',
  },
};

const PurchaseNotice = ({errorCode}) =>
  errorCode && <Notice {...(NOTICES[errorCode] ?? NOTICES.failed)} />;

export default PurchaseNotice;
