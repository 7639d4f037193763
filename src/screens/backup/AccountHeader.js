import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import useAccount from '~hooks/backup/useAccount';
import useSheet from '~hooks/ui/useSheet';
import useToast from '~hooks/ui/useToast';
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
    {label: 'Delete account', icon: Trash2, isDestructive: true, onSelect: confirmDeletion},
  ];

  return <BackupHeader subtitle={email} menuItems={isMenuHidden ? undefined : menuItems} />;
};

export default AccountHeader;
