import {StyleSheet, View} from 'react-native';
import {ThemedText, ToneIcon} from '~components/Common';
import {spacing} from '~theme';

const StepHeading = ({icon, title, children}) => (
  <View style={styles.heading}>
    <ToneIcon icon={icon} tone="info" />
    <ThemedText role="heading" variant="title">
      {title}
    </ThemedText>
    {children}
  </View>
);

const styles = StyleSheet.create({heading: {gap: spacing.sm, paddingVertical: spacing.sm}});

export default StepHeading;
