import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import {Button, ListCard, StateMessage} from '~components/Common';
import {Footer, Screen, StackHeader} from '~components/Layout';
import useQuickRates from '~hooks/settings/useQuickRates';
import QuickRateRow from './QuickRateRow';

const QuickRatesScreen = ({navigation}) => {
  const {quickRates} = useQuickRates();
  const openEditor = rateId => navigation.navigate('QuickRateEditor', {rateId});

  const footer = (
    <Footer>
      <Button label="Add Job Type" icon={Plus} onPress={() => openEditor()} />
    </Footer>
  );

  return (
    <Screen
      header={<StackHeader title="Quick Bid rates" subtitle="What you charge per ft²" />}
      footer={footer}>
      {quickRates.length === 0 ? (
        <StateMessage
          icon={Zap}
          title="No job types yet"
          message="Add the jobs you quote most, and Quick Bid fills in their price."
        />
      ) : (
        <ListCard>
          {quickRates.map(rate => (
            <QuickRateRow key={rate.id} rate={rate} onPress={() => openEditor(rate.id)} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
};

export default QuickRatesScreen;
