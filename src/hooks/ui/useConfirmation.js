import ConfirmationSheet from '~components/Sheets/ConfirmationSheet';
import useSheet from './useSheet';

/**
 * Returns askConfirmation(props). It resolves to true for the confirm button, false for the cancel
 * button, and undefined when the user dismisses the sheet.
 */
const useConfirmation = () => {
  const showSheet = useSheet();
  return props => showSheet(ConfirmationSheet, props);
};

export default useConfirmation;
