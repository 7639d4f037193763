import {formatCount} from '~domain/numbers';
import {formatList} from '~domain/text';

export const describeChanges = changes => {
  const {hasChanges, changedBidCount, deletedBidCount} = changes;
  if (!hasChanges) {
    return 'Nothing has changed since then';
  }
  // The user edits the company profile under Settings.
  const areSettingsChanged = changes.areSettingsChanged || changes.isProfileChanged;
  const subject = formatList(
    [
      changedBidCount > 0 && formatCount(changedBidCount, 'bid'),
      areSettingsChanged && (changedBidCount > 0 ? 'your settings' : 'Your settings'),
    ].filter(Boolean),
  );
  const verb = changedBidCount === 1 && !areSettingsChanged ? 'has' : 'have';
  const deletion = `${formatCount(deletedBidCount, 'bid was', 'bids were')} deleted`;

  if (!subject) {
    return `${deletion} since then`;
  }
  return `${subject} ${verb} changed since then${deletedBidCount > 0 ? `, and ${deletion}` : ''}`;
};
