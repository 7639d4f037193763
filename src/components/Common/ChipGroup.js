import {useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {sizes, spacing} from '~theme';
import Chip from './Chip';

/** A choice of one among `options`, each {value, label, icon?}. */
const ChipGroup = ({label, options, value, onChange}) => {
  const rowRef = useRef(null);
  const [initialValue] = useState(value);

  // A chip that is selected from the start may lie beyond the edge of the screen.
  const scrollToChip = event =>
    rowRef.current?.scrollTo({
      x: Math.max(0, event.nativeEvent.layout.x - sizes.touchTarget),
      animated: false,
    });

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
          onPress={() => onChange(option.value)}
          onLayout={option.value === initialValue ? scrollToChip : undefined}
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
