import CircleX from 'lucide-react-native/icons/circle-x';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import {Button, Notice, StateMessage} from '~components/Common';

const FILTER_MESSAGES = {
  active: {
    icon: Send,
    tone: 'info',
    title: 'No active bids',
    message: 'Send a quote, and it waits here until the customer answers.',
  },
  awarded: {
    icon: Trophy,
    tone: 'success',
    title: 'No awarded bids yet',
    message: 'When a customer says yes, open the bid and mark it awarded.',
  },
  lost: {
    icon: CircleX,
    tone: 'neutral',
    title: 'No lost bids',
    message: 'When a job goes to someone else, open the bid and mark it lost.',
  },
};

const getSearchMessage = filter => ({
  icon: SearchX,
  tone: 'neutral',
  title: filter === 'all' ? 'No bids match' : `No ${filter} bids match`,
  message: 'Try a name, job, address or bid number.',
});

/** The state of a filter or a search without results. `isCompact` fits it above the keyboard. */
const NoMatches = ({filter, query, isCompact, onClearFilter, onClearQuery}) => {
  const messageProps = query === '' ? FILTER_MESSAGES[filter] : getSearchMessage(filter);
  const buttonProps =
    filter === 'all'
      ? {label: 'Clear search', onPress: onClearQuery}
      : {label: 'Show all bids', onPress: onClearFilter};
  const Message = isCompact ? Notice : StateMessage;

  return (
    <Message {...messageProps}>
      <Button variant={isCompact ? 'surface' : 'outline'} {...buttonProps} />
    </Message>
  );
};

export default NoMatches;
