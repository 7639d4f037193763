import {StackHeader} from '~components/Layout';

const QuoteHeader = ({action}) => (
  <StackHeader title="Quote Preview" subtitle="What your customer sees" action={action} />
);

export default QuoteHeader;
