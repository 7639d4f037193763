import {createOverduePredicate, getFollowUpStart} from '../bids';
import {buildReminder, isSameReminder} from './reminder';

// Android's limit on pending notifications. iOS allows 64.
const MAX_SCHEDULED_COUNT = 50;

// The bid number breaks a tie, so that every run picks the same bids.
const compareDueTimes = (left, right) => {
  const leftStart = getFollowUpStart(left);
  const rightStart = getFollowUpStart(right);
  if (leftStart === rightStart) {
    return left.number - right.number;
  }
  return leftStart < rightStart ? -1 : 1;
};

/**
 * Compares the phone's `scheduled` reminders and `displayedIds` with what the bids need. Apply
 * `idsToCancel` first: a cancellation removes both the pending and the displayed notification.
 */
export const planReminders = ({bids, followUpDays, scheduled, displayedIds}, now) => {
  const isBidOverdue = createOverduePredicate(followUpDays, now);
  const activeBids = bids.filter(bid => bid.status === 'active');
  const overdueIds = new Set(activeBids.filter(isBidOverdue).map(bid => bid.id));

  // Android can deliver late to save battery. Cancelling then would drop the reminder unseen.
  const delayed = scheduled.filter(({id, fireAt}) => overdueIds.has(id) && fireAt <= now.getTime());
  const upcoming = activeBids
    .filter(bid => !overdueIds.has(bid.id))
    .sort(compareDueTimes)
    .slice(0, MAX_SCHEDULED_COUNT - delayed.length)
    .map(bid => buildReminder(bid, followUpDays));

  const expectedIds = new Set([...delayed, ...upcoming].map(({id}) => id));
  const staleIds = new Set([
    ...scheduled.map(({id}) => id).filter(id => !expectedIds.has(id)),
    ...displayedIds.filter(id => !overdueIds.has(id)),
  ]);
  const scheduledById = new Map(scheduled.map(reminder => [reminder.id, reminder]));

  return {
    idsToCancel: [...staleIds],
    remindersToSchedule: upcoming.filter(
      reminder =>
        staleIds.has(reminder.id) || !isSameReminder(reminder, scheduledById.get(reminder.id)),
    ),
  };
};
