import {StyleSheet, View} from 'react-native';
import {Button, ThemedText} from '~components/Common';
import {sizes} from '~theme';

const ResendButton = ({signIn: {resendWaitSeconds, pendingAction}, ...buttonProps}) => {
  if (resendWaitSeconds === 0) {
    return <Button label="Send a new code" isBusy={pendingAction === 'send'} {...buttonProps} />;
  }

  return (
    <View style={styles.countdown}>
      <ThemedText color="textSecondary" align="center">
        You can send a new code in {resendWaitSeconds} s
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  countdown: {justifyContent: 'center', minHeight: sizes.touchTarget},
});

export default ResendButton;
