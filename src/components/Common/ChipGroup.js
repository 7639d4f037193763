import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {sizes} from '~theme';
import Chip from './Chip';
import ChipRow from './ChipRow';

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
    <ChipRow ref={rowRef} role="radiogroup" aria-label={label}>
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
    </ChipRow>
  );
};

const styles = StyleSheet.create({chip: {flexGrow: 1}});

export default ChipGroup;
