import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {View} from 'react-native';
import {Button, ThemedText} from '~components/Common';
import {FormScreen} from '~components/Form';
import {CODE_LENGTH} from '~domain/backup/signIn';
import BackupHeader from './BackupHeader';
import CodeField from './CodeField';
import ErrorNotice from './ErrorNotice';
import ResendButton from './ResendButton';
import StepHeading from './StepHeading';

const CodeStep = ({signIn}) => {
  const {email, isCodeSent, pendingAction, error} = signIn;
  const [code, setCode] = useState('');
  const isCodeWrong = error?.code === 'invalid_code';
  const isLocked = error?.code === 'email_locked';

  const changeCode = nextCode => {
    if (pendingAction) {
      return;
    }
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

  const footer = (
    <>
      {error && !isCodeWrong && <ErrorNotice error={error} />}
      {isCodeSent ? (
        <Button
          label="Sign in"
          isBusy={pendingAction === 'verify'}
          isDisabled={code.length < CODE_LENGTH || isCodeWrong || isLocked}
          onPress={() => signIn.verifyCode(code)}
        />
      ) : (
        <ResendButton signIn={signIn} variant="primary" onPress={sendNewCode} />
      )}
    </>
  );

  return (
    <FormScreen header={<BackupHeader />} footer={footer}>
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
      {/* The key remounts the field, so that it takes the focus once a code is sent. */}
      <CodeField
        key={isCodeSent}
        code={code}
        isWrong={isCodeWrong}
        isCodeSent={isCodeSent}
        onChange={changeCode}
      />
      <View>
        {isCodeSent && <ResendButton signIn={signIn} variant="link" onPress={sendNewCode} />}
        <Button label="Use a different email" variant="link" onPress={signIn.changeEmail} />
      </View>
    </FormScreen>
  );
};

export default CodeStep;
