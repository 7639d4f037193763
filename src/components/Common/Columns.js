import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import useFontScale from '~hooks/ui/useFontScale';
import {spacing} from '~theme';

/** Lays out its children in columns of equal width, which stack below `minColumnWidth`. */
const Columns = ({minColumnWidth = 0, children}) => {
  const columnStyle = [styles.column, {flexBasis: minColumnWidth * useFontScale()}];

  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flexGrow: 1},
});

export default Columns;
