import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'react-redux';
import useToast from '~hooks/ui/useToast';
import useServices from '~hooks/useServices';
import {selectBid} from '~redux/reducers/bidsSlice';
import {snoozeBid} from '~redux/reducers/bidThunks';

// A push leaves every open screen mounted, so a form beneath keeps its unsaved input.
const openBid = (navigationRef, bidId) => {
  const route = navigationRef.getCurrentRoute();
  if (route.name !== 'BidDetail' || route.params.bidId !== bidId) {
    Keyboard.dismiss();
    navigationRef.dispatch(StackActions.push('BidDetail', {bidId}));
  }
};

/** Handles a tap on a reminder, also the one that launched the app, and Snooze in the foreground. */
const useReminderEvents = navigationRef => {
  const store = useStore();
  const {notifications} = useServices();
  const showToast = useToast();

  useEffect(() => {
    const handleEvent = ({type, bidId}) => {
      if (!selectBid(store.getState(), bidId)) {
        showToast('That bid is no longer on this phone.', 'error');
      } else if (type === 'snooze') {
        store.dispatch(snoozeBid(bidId));
      } else {
        openBid(navigationRef, bidId);
      }
    };

    // If the event cannot be read, the app opens on the list, which has overdue bids on top.
    notifications
      .getInitialEvent()
      .catch(() => null)
      .then(event => event && handleEvent(event));
    return notifications.subscribe(handleEvent);
  }, [navigationRef, notifications, showToast, store]);
};

export default useReminderEvents;
