import {StyleSheet, View} from 'react-native';
import useThemedStyles from '~hooks/ui/useThemedStyles';

const Divider = () => {
  const styles = useThemedStyles(createStyles);

  return <View style={styles.line} />;
};

const createStyles = colors =>
  StyleSheet.create({line: {backgroundColor: colors.border, height: 1}});

export default Divider;
