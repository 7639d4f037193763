import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import {Button, ListCard, ListRow, StateMessage} from '~components/Common';
import {Footer, Screen, StackHeader} from '~components/Layout';
import {formatMoney} from '~domain/numbers';
import useSavedLineItems from '~hooks/settings/useSavedLineItems';

const describeUnitCost = ({unitCostCents, unit}) =>
  [formatMoney(unitCostCents), unit].filter(Boolean).join(unit === 'each' ? ' ' : ' per ');

const SavedLineItemsScreen = ({navigation}) => {
  const {savedLineItems} = useSavedLineItems();
  const openEditor = savedLineItemId =>
    navigation.navigate('SavedLineItemEditor', {savedLineItemId});

  const footer = (
    <Footer>
      <Button label="Add Extra" icon={Plus} onPress={openEditor} />
    </Footer>
  );

  return (
    <Screen
      header={<StackHeader title="Saved extras" subtitle="Add one to any bid in a tap" />}
      footer={footer}>
      {savedLineItems.length > 0 ? (
        <ListCard>
          {savedLineItems.map(savedLineItem => (
            <ListRow
              key={savedLineItem.id}
              icon={PackagePlus}
              title={savedLineItem.name}
              subtitle={describeUnitCost(savedLineItem)}
              onPress={() => openEditor(savedLineItem.id)}
            />
          ))}
        </ListCard>
      ) : (
        <StateMessage
          icon={PackagePlus}
          title="No saved extras"
          message="Save the costs that come up often, like a pump, a rental or a permit."
        />
      )}
    </Screen>
  );
};

export default SavedLineItemsScreen;
