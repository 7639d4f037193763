import Trash2 from 'lucide-react-native/icons/trash-2';
import useConfirmation from './useConfirmation';

/** Returns a function that creates a Delete menu item, which calls `onDelete` after a confirmation. */
const useDeleteMenuItem = () => {
  const askConfirmation = useConfirmation();

  return ({noun, title = `Delete this ${noun}?`, message, onDelete}) => ({
    label: 'Delete',
    icon: Trash2,
    isDestructive: true,
    onSelect: async () => {
      const confirmLabel = `Delete ${noun}`;
      if (
        await askConfirmation({icon: Trash2, title, message, confirmLabel, isDestructive: true})
      ) {
        await onDelete();
      }
    },
  });
};

export default useDeleteMenuItem;
