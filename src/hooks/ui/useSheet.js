import {useContext} from 'react';
import {SheetContext} from '~providers/contexts';

/**
 * Returns showSheet(Content, props), where `props` includes a `title`. It resolves to the value
 * that `Content` passes to its `onClose` prop, or to undefined when the user dismisses the sheet.
 */
const useSheet = () => useContext(SheetContext);

export default useSheet;
