import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Truck from 'lucide-react-native/icons/truck';
import {StyleSheet, View} from 'react-native';
import {Button} from '~components/Common';
import {Footer} from '~components/Layout';
import {hasScope} from '~domain/bids';
import {spacing} from '~theme';

const BidFooter = ({bid, hasIcons}) => {
  const {navigate} = useNavigation();

  return (
    <Footer>
      <View style={styles.row}>
        <Button
          label="Material List"
          icon={hasIcons && Truck}
          variant="outline"
          onPress={() => navigate('MaterialList', {bidId: bid.id})}
          style={styles.button}
        />
        <Button
          label="Preview Quote"
          icon={hasIcons && FileText}
          variant={hasScope(bid) ? 'accent' : 'outline'}
          onPress={() => navigate('QuotePreview', {bidId: bid.id})}
          style={styles.button}
        />
      </View>
    </Footer>
  );
};

// Unlike a ButtonRow, this never stacks, which would double the height of the fixed footer.
const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
});

export default BidFooter;
