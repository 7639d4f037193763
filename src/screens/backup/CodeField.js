import {useLayoutEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import {ThemedText} from '~components/Common';
import {CODE_LENGTH, parseCodeInput} from '~domain/backup/signIn';
import useAnnouncement from '~hooks/ui/useAnnouncement';
import useTheme from '~hooks/ui/useTheme';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {MAX_FONT_SCALE, radii, spacing, typography} from '~theme';

const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or send a new one.';

const CodeField = ({code, isWrong, isCodeSent, onChange}) => {
  const {colors, scheme} = useTheme();
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef(null);
  const hint = isCodeSent
    ? "A code works for 10 minutes. If it doesn't arrive, check your spam folder."
    : 'Tap Send a new code, then enter it here.';
  useAnnouncement(isWrong && WRONG_CODE_MESSAGE);

  // OtpInput keeps its own copy of the text and takes no value prop.
  useLayoutEffect(() => inputRef.current.setValue(code), [code]);

  const changeText = text => {
    const nextCode = parseCodeInput(text, code);
    if (nextCode !== code) {
      onChange(nextCode);
    }
  };

  return (
    <>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        autoFocus={isCodeSent}
        hideStick
        focusColor={isWrong ? colors.error : colors.primary}
        textProps={{maxFontSizeMultiplier: MAX_FONT_SCALE}}
        textInputProps={{
          'aria-label': '6-digit code',
          keyboardAppearance: scheme,
          // The default limit of six characters would cut a pasted "012 345" short.
          maxLength: undefined,
          style: styles.input,
          value: code,
          onChangeText: changeText,
        }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: [styles.box, isWrong && styles.wrongBox],
          focusedPinCodeContainerStyle: styles.focusedBox,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <ThemedText variant="caption" color={isWrong ? 'error' : 'textSecondary'}>
        {isWrong ? WRONG_CODE_MESSAGE : hint}
      </ThemedText>
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {gap: spacing.sm},
    // TalkBack skips a view whose opacity is 0, which is the library's default on Android.
    input: {opacity: 0.02, color: colors.surface},
    box: {
      backgroundColor: colors.surface,
      borderColor: colors.inputBorder,
      borderRadius: radii.input,
      flex: 1,
    },
    focusedBox: {borderWidth: 2},
    wrongBox: {borderColor: colors.error, borderWidth: 2},
    digit: {...typography.title, color: colors.text},
  });

export default CodeField;
