import {ThemedText} from '~components/Common';
import {HeaderPanel, TabHeader} from '~components/Layout';
import {formatArea, formatMoney} from '~domain/numbers';
import useAnnouncement from '~hooks/ui/useAnnouncement';
import useIsKeyboardVisible from '~hooks/ui/useIsKeyboardVisible';

const describePrice = ({areaSqft, pricePerSqftCents, isMinimumCharge}, isTaxed) => {
  const basis = isMinimumCharge
    ? `Minimum job charge for ${formatArea(areaSqft)}`
    : `${formatArea(areaSqft)} at ${formatMoney(pricePerSqftCents)} per ft²`;
  return isTaxed ? `${basis}, before tax` : basis;
};

const QuickBidHeader = ({price, isTaxed}) => {
  // A small phone needs the subtitle's line for the focused field.
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(price && formatMoney(price.totalCents));

  return (
    <TabHeader
      title="Quick Bid"
      subtitle={isKeyboardVisible ? '' : 'A number for the customer, right now'}>
      <HeaderPanel accessible>
        <ThemedText
          variant="display"
          color={price ? 'onHeader' : 'onHeaderSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {price ? formatMoney(price.totalCents) : '$ —'}
        </ThemedText>
        <ThemedText color="onHeaderSecondary">
          {price ? describePrice(price, isTaxed) : 'Enter the size and price'}
        </ThemedText>
      </HeaderPanel>
    </TabHeader>
  );
};

export default QuickBidHeader;
