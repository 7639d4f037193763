import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';
import ThemedText from './ThemedText';
import ToneIcon from './ToneIcon';

/** An empty, offline or error state, centered in the space left. Its children are the next steps. */
const StateMessage = ({icon, tone = 'neutral', illustration, title, message, children}) => (
  <View style={styles.container}>
    {illustration ?? <ToneIcon icon={icon} tone={tone} />}
    <ThemedText role="heading" variant="title" align="center" style={styles.text}>
      {title}
    </ThemedText>
    <ThemedText color="textSecondary" align="center" style={styles.text}>
      {message}
    </ThemedText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.md,
  },
  text: {alignSelf: 'stretch'},
  actions: {gap: spacing.sm, marginTop: spacing.md, maxWidth: 260, width: '100%'},
});

export default StateMessage;
