import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Truck from 'lucide-react-native/icons/truck';
import {Button, Columns} from '~components/Common';
import {Footer} from '~components/Layout';
import {hasScope} from '~domain/bids';

const BidFooter = ({bid, hasIcons}) => {
  const {navigate} = useNavigation();

  return (
    <Footer>
      <Columns>
        <Button
          label="Material List"
          icon={hasIcons && Truck}
          variant="outline"
          onPress={() => navigate('MaterialList', {bidId: bid.id})}
        />
        <Button
          label="Preview Quote"
          icon={hasIcons && FileText}
          variant={hasScope(bid) ? 'accent' : 'outline'}
          onPress={() => navigate('QuotePreview', {bidId: bid.id})}
        />
      </Columns>
    </Footer>
  );
};

export default BidFooter;
