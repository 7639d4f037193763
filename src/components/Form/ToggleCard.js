import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Card, FadeInView, RowContent, Touchable} from '~components/Common';
import useFormInput from '~hooks/forms/useFormInput';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {ANIMATION_DURATION_MS, radii, spacing} from '~theme';

const THUMB_TRAVEL = 20;

/** A boolean field whose whole row is the switch. Its children show while it is on. */
const ToggleCard = ({form, name, icon, title, subtitle, children}) => {
  const styles = useThemedStyles(createStyles);
  const {input: isOn, setInput} = useFormInput({form, name, label: title});

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: ANIMATION_DURATION_MS})},
    ],
  }));

  const toggle = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );

  return (
    <Card style={styles.card}>
      <Touchable
        role="switch"
        label={title}
        accessibilityHint={subtitle}
        aria-checked={isOn}
        onPress={() => setInput(!isOn)}
        style={styles.switchRow}>
        <RowContent icon={icon} title={title} subtitle={subtitle} trailing={toggle} />
      </Touchable>
      {isOn && children && <FadeInView style={styles.fields}>{children}</FadeInView>}
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {gap: 0, padding: 0},
    switchRow: {paddingHorizontal: spacing.lg, paddingVertical: spacing.panel},
    fields: {gap: spacing.md, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg},
    track: {backgroundColor: colors.inputBorder, borderRadius: radii.round, padding: 2, width: 52},
    activeTrack: {backgroundColor: colors.primary},
    thumb: {backgroundColor: colors.toggleThumb, borderRadius: radii.round, height: 28, width: 28},
  });

export default ToggleCard;
