import {formatCount} from '~domain/numbers';

// A longer wait is shown in hours.
const MAX_DISPLAYED_MINUTES = 90;

const formatWaitTime = seconds => {
  if (!seconds) {
    return 'a few minutes';
  }
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount <= MAX_DISPLAYED_MINUTES
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / 60), 'hour');
};

const DESCRIPTION_BY_CODE = {
  offline: {
    title: "You're offline",
    message: 'Check your connection and try again.',
    canRetry: true,
  },
  server_error: {
    title: 'Our server is having trouble',
    message: 'Try again in a moment.',
    canRetry: true,
  },
  storage_failed: {
    title: "This phone couldn't save the backup",
    message: 'Free up some space and try again.',
    canRetry: true,
  },
  invalid_email: {title: "We can't send to that email", message: 'Check it for typos.'},
  payload_too_large: {
    title: 'Too much to back up',
    message: 'Delete bids you no longer need, or choose a smaller logo.',
  },
  unsupported_media_type: {
    title: "Your logo can't be backed up",
    message: 'Choose a PNG or JPEG logo in your company profile.',
  },
  not_found: {title: 'That backup is no longer kept', message: 'Choose another one.'},
  invalid_format: {title: "That backup can't be read", message: 'Choose another one.'},
  newer_format: {
    title: 'Update Bullfloat first',
    message: 'That backup was made with a newer version of the app.',
  },
};

const WAIT_TITLE_BY_CODE = {email_locked: 'Too many wrong codes', rate_limited: 'Too many tries'};

const DEFAULT_DESCRIPTION = {title: 'Something went wrong', message: 'Try again.', canRetry: true};

/** Returns {title, message, canRetry} in the user's words. */
export const describeError = ({code, retryAfterSeconds}) => {
  if (code in WAIT_TITLE_BY_CODE) {
    const message = `Try again in ${formatWaitTime(retryAfterSeconds)}.`;
    return {title: WAIT_TITLE_BY_CODE[code], message};
  }
  return DESCRIPTION_BY_CODE[code] ?? DEFAULT_DESCRIPTION;
};
