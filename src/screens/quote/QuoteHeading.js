import {StyleSheet} from 'react-native';
import {ThemedText} from '~components/Common';

const QuoteHeading = ({title}) => (
  <ThemedText role="heading" variant="badge" color="textSecondary" style={styles.heading}>
    {title}
  </ThemedText>
);

const styles = StyleSheet.create({heading: {letterSpacing: 0.3, textTransform: 'uppercase'}});

export default QuoteHeading;
