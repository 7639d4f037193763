import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';

/** Buttons side by side. One that does not fit moves to the next line, with its label whole. */
const ButtonRow = ({children}) => (
  <View style={styles.row}>
    {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, flexShrink: 1},
});

export default ButtonRow;
