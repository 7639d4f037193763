import {ActivityIndicator, StyleSheet, View} from 'react-native';
import useTheme from '~hooks/ui/useTheme';
import {spacing} from '~theme';
import ThemedText from './ThemedText';

const Spinner = ({label}) => {
  const {colors} = useTheme();

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <ThemedText variant="caption" color="textSecondary" align="center">
        {label}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.sm, padding: spacing.xxl},
});

export default Spinner;
