import MenuSheet from '~components/Sheets/MenuSheet';
import useSheet from './useSheet';

/**
 * Returns showMenu(title, items), which calls the `onSelect` of the item that the user chooses.
 * Falsy items are left out.
 */
const useMenu = () => {
  const showSheet = useSheet();

  return async (title, items) => {
    const item = await showSheet(MenuSheet, {title, items: items.filter(Boolean)});
    await item?.onSelect();
  };
};

export default useMenu;
