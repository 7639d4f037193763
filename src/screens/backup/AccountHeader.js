import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import useAccount from '~hooks/useAccount';
import useSheet from '~hooks/useSheet';
import useToast from '~hooks/useToast';
import BackupHeader from './BackupHeader';
import DeleteAccountSheet from './DeleteAccountSheet';

const AccountHeader = ({backups, isMenuHidden}) => {
  const {email, signOut} = useAccount();
  const showSheet = useSheet();
  const showToast = useToast();

  const confirmDeletion = async () => {
    if (await showSheet(DeleteAccountSheet, {title: 'Delete your account?', email, backups})) {
      showToast('Account deleted');
    }
  };

  const menuItems = [
    {label: 'Sign out', caption: 'Your bids stay on this phone', icon: LogOut, onSelect: signOut},
    {label: 'Delete account', icon: Trash, isDestructive: true, onSelect: confirmDeletion},
  ];

  return <BackupHeader subtitle={email} menuItems={isMenuHidden ? undefined : menuItems} />;
};

export default AccountHeader;
