import {StyleSheet} from 'react-native';
import {ThemedText} from '~components/Common';
import {spacing} from '~theme';

const SheetHeading = ({title, message}) => (
  <>
    <ThemedText role="heading" variant="title">
      {title}
    </ThemedText>
    {Boolean(message) && (
      <ThemedText color="textSecondary" style={styles.message}>
        {message}
      </ThemedText>
    )}
  </>
);

const styles = StyleSheet.create({message: {marginBottom: spacing.sm}});

export default SheetHeading;
