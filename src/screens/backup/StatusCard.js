import {StyleSheet, View} from 'react-native';
import {Card, ThemedText, ToneIcon} from '~components/Common';
import {spacing} from '~theme';

const StatusCard = ({icon, tone, title, message, children}) => (
  <Card>
    <View style={styles.icon}>
      <ToneIcon icon={icon} tone={tone} />
    </View>
    <View>
      <ThemedText variant="heading" align="center">
        {title}
      </ThemedText>
      <ThemedText variant="caption" color="textSecondary" align="center">
        {message}
      </ThemedText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({icon: {alignItems: 'center', paddingTop: spacing.sm}});

export default StatusCard;
