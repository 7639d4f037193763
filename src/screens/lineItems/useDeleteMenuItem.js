import Trash2 from 'lucide-react-native/icons/trash-2';
import useConfirmation from '~hooks/useConfirmation';

/** Returns a menu item that calls `onDelete` after a confirmation that shows `message`. */
const useDeleteMenuItem = (message, onDelete) => {
  const askConfirmation = useConfirmation();

  const confirmDelete = async () => {
    const isConfirmed = await askConfirmation({
      icon: Trash2,
      title: 'Delete this extra?',
      message,
      confirmLabel: 'Delete extra',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete();
    }
  };

  return {label: 'Delete', icon: Trash2, isDestructive: true, onSelect: confirmDelete};
};

export default useDeleteMenuItem;
