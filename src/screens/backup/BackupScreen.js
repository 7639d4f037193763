import useAccount from '~hooks/backup/useAccount';
import AccountBackups from './AccountBackups';
import SignIn from './SignIn';

const BackupScreen = () => {
  const {sessionStatus} = useAccount();

  return sessionStatus === 'signedIn' ? <AccountBackups /> : <SignIn />;
};

export default BackupScreen;
