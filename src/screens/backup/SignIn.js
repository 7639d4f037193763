import useSignIn from '~hooks/backup/useSignIn';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

const SignIn = () => {
  const signIn = useSignIn();

  return signIn.step === 'email' ? <EmailStep signIn={signIn} /> : <CodeStep signIn={signIn} />;
};

export default SignIn;
