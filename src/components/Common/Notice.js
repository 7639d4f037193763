import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import useAnnouncement from '~hooks/ui/useAnnouncement';
import useTheme from '~hooks/ui/useTheme';
import {radii, spacing} from '~theme';
import ButtonRow from './ButtonRow';
import Icon from './Icon';
import IconButton from './IconButton';
import ThemedText from './ThemedText';

/** A tinted message. Its children, if any, are Buttons of the `surface` variant. */
const Notice = ({tone, icon, title, message, onDismiss, children}) => {
  const {colors} = useTheme();
  useAnnouncement((tone === 'error' || tone === 'warning') && (title ?? message));

  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}]}>
      <View style={[styles.row, onDismiss && styles.dismissibleRow]}>
        <Icon icon={icon} color={tone} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <ThemedText variant="strong" color={tone}>
              {title}
            </ThemedText>
          )}
          {Boolean(message) && (
            <ThemedText variant="caption" color={tone}>
              {message}
            </ThemedText>
          )}
        </View>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            label="Dismiss"
            accessibilityHint={title ?? message}
            icon={X}
            color={tone}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {borderRadius: radii.card, gap: spacing.md, padding: spacing.md},
  row: {flexDirection: 'row', gap: spacing.sm},
  dismissibleRow: {paddingRight: 28},
  texts: {flex: 1, justifyContent: 'center'},
  dismissButton: {position: 'absolute', right: 0, top: 0},
});

export default Notice;
