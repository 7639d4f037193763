import {useNavigation} from '@react-navigation/native';
import {ListCard, ListRow, ThemedText} from '~components/Common';
import {calculateLineCents} from '~domain/estimate';
import {formatMoney, formatQuantity} from '~domain/numbers';
import {MAX_LINE_ITEM_COUNT} from '~domain/schemas/bid';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import ScopeHeading from './ScopeHeading';

const describeQuantity = ({quantity, unit, unitCostCents}) =>
  [formatQuantity(quantity), unit, quantity !== 1 && `× ${formatMoney(unitCostCents)}`]
    .filter(Boolean)
    .join(' ');

const BidLineItems = ({bid}) => {
  const {navigate} = useNavigation();
  const withEntitlement = useEntitlementGate();
  const openEditor = withEntitlement(lineItemId =>
    navigate('LineItemEditor', {bidId: bid.id, lineItemId}),
  );

  const renderRow = lineItem => {
    const quantity = describeQuantity(lineItem);
    const amount = formatMoney(calculateLineCents(lineItem.quantity, lineItem.unitCostCents));
    return (
      <ListRow
        key={lineItem.id}
        title={lineItem.name}
        subtitle={quantity}
        label={`${lineItem.name}, ${quantity}, ${amount}`}
        trailing={<ThemedText variant="strong">{amount}</ThemedText>}
        onPress={() => openEditor(lineItem.id)}
      />
    );
  };

  return (
    <>
      <ScopeHeading
        title="Extras"
        addLabel="Add Extra"
        count={bid.lineItems.length}
        maxCount={MAX_LINE_ITEM_COUNT}
        onAdd={openEditor}
      />
      {bid.lineItems.length > 0 ? (
        <ListCard>{bid.lineItems.map(renderRow)}</ListCard>
      ) : (
        <ThemedText variant="caption" color="textSecondary">
          A pump, a permit, a rental or any other cost.
        </ThemedText>
      )}
    </>
  );
};

export default BidLineItems;
