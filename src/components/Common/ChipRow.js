import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '~theme';

/** One line of chips that scrolls sideways, through the page's padding to the screen's edges. */
const ChipRow = props => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.scrollView}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg},
});

export default ChipRow;
