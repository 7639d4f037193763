import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {View} from 'react-native';
import {Button, ThemedText} from '~components/Common';
import {FormScreen} from '~components/Form';
import {CODE_LENGTH} from '~domain/backup/signIn';
import BackupHeader from './BackupHeader';
import CodeField from './CodeField';
import ErrorNotice from './ErrorNotice';
import StepHeading from './StepHeading';

const CodeStep = ({signIn}) => {
  const {email, isCodeSent, pendingAction, error, resendWaitSeconds} = signIn;
  const [code, setCode] = useState('');
  const isCodeWrong = error?.code === 'invalid_code';

  const changeCode = nextCode => {
    setCode(nextCode);
    signIn.clearError();
    if (nextCode.length === CODE_LENGTH) {
      signIn.verifyCode(nextCode);
    }
  };

  const sendNewCode = () => {
    setCode('');
    return signIn.sendCode(email);
  };

  const resendButton = (
    <Button
      label={
        resendWaitSeconds > 0 ? `Send a new code in ${resendWaitSeconds} s` : 'Send a new code'
      }
      variant={isCodeSent ? 'link' : 'primary'}
      isBusy={pendingAction === 'send'}
      isDisabled={resendWaitSeconds > 0}
      onPress={sendNewCode}
    />
  );
  const signInButton = (
    <Button
      label="Sign in"
      isBusy={pendingAction === 'verify'}
      isDisabled={code.length < CODE_LENGTH || isCodeWrong}
      onPress={() => signIn.verifyCode(code)}
    />
  );

  return (
    <FormScreen header={<BackupHeader />} footer={isCodeSent ? signInButton : resendButton}>
      <StepHeading icon={Mail} title={isCodeSent ? 'Check your email' : 'Sign in again'}>
        <View>
          <ThemedText color="textSecondary">
            {isCodeSent
              ? 'Enter the 6-digit code we sent to'
              : 'Your sign-in has expired. Everything on this phone is still here. Get a new code at'}
          </ThemedText>
          <ThemedText variant="strong">{email}</ThemedText>
        </View>
      </StepHeading>
      <CodeField code={code} isWrong={isCodeWrong} autoFocus={isCodeSent} onChange={changeCode} />
      {error && !isCodeWrong && <ErrorNotice error={error} />}
      <View>
        {isCodeSent && resendButton}
        <Button label="Use a different email" variant="link" onPress={signIn.changeEmail} />
      </View>
    </FormScreen>
  );
};

export default CodeStep;
