import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {fonts} from '~theme';

const NOTCH_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const HOME_BUTTON_INSETS = {top: 20, bottom: 0, left: 0, right: 0};
const MIN_NOTCH_HEIGHT = 700;

/** Gives the app a phone's safe area, and marks the status bar and the home indicator. */
const PhoneFrame = ({children}) => {
  const {height} = useWindowDimensions();
  const insets = height < MIN_NOTCH_HEIGHT ? HOME_BUTTON_INSETS : NOTCH_INSETS;

  return (
    <View style={styles.screen}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <Text aria-hidden style={[styles.clock, {lineHeight: insets.top}]}>
        9:41
      </Text>
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  clock: {color: 'white', fontFamily: fonts.semiBold, left: 34, position: 'absolute'},
  homeIndicator: {
    alignSelf: 'center',
    backgroundColor: 'slategray',
    borderRadius: 3,
    bottom: 8,
    height: 5,
    position: 'absolute',
    width: 134,
  },
});

export default PhoneFrame;
