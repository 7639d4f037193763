import {ThemedText} from '~components/Common';

const SheetHeading = ({title, message}) => (
  <>
    <ThemedText role="heading" variant="title">
      {title}
    </ThemedText>
    {Boolean(message) && <ThemedText color="textSecondary">{message}</ThemedText>}
  </>
);

export default SheetHeading;
