import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {sizes, spacing} from '~theme';
import Chip from './Chip';

/** A choice of one among `options`, each {value, label, icon?}. */
const ChipGroup = ({label, options, value, onChange}) => {
  const rowRef = useRef(null);
  const offsetsByValue = useRef({});
  const isMotionReduced = useReducedMotion();

  // The selected chip may lie beyond the edge of the screen, wholly or in part.
  const scrollToOption = (option, animated) => {
    const x = Math.max(0, offsetsByValue.current[option.value] - sizes.touchTarget);
    rowRef.current?.scrollTo({x, animated});
  };

  const selectOption = option => {
    onChange(option.value);
    scrollToOption(option, !isMotionReduced);
  };

  const recordOffset = (option, x) => {
    offsetsByValue.current[option.value] = x;
    if (option.value === value) {
      scrollToOption(option, false);
    }
  };

  return (
    <ScrollView
      ref={rowRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
          onLayout={event => recordOffset(option, event.nativeEvent.layout.x)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The row scrolls through the page's padding to the screen's edges.
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg},
  chip: {flexGrow: 1},
});

export default ChipGroup;
