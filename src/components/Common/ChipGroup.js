import {StyleSheet} from 'react-native';
import Chip from './Chip';
import ChipRow from './ChipRow';

/** A choice of one among `options`, each {value, label, icon?}. */
const ChipGroup = ({label, options, value, onChange}) => (
  <ChipRow role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.chip}
      />
    ))}
  </ChipRow>
);

const styles = StyleSheet.create({chip: {flexGrow: 1}});

export default ChipGroup;
