import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import BottomSheet from '~components/Sheets/BottomSheet';
import {ANIMATION_DURATION_MS} from '~theme';
import {SheetContext} from './contexts';

// All sheets share one Modal, because iOS drops a modal that opens while another closes.
const SheetProvider = ({children}) => {
  const [sheet, setSheet] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const latestSheet = useRef(null);

  const showSheet = useCallback(
    (Content, props) =>
      new Promise(resolve => {
        const key = (latestSheet.current?.key ?? 0) + 1;
        const closeSheet = result => {
          if (latestSheet.current.key === key) {
            setIsOpen(false);
          }
          resolve(result);
        };
        Keyboard.dismiss();
        latestSheet.current?.closeSheet();
        latestSheet.current = {key, Content, props, closeSheet};
        setSheet(latestSheet.current);
        setIsOpen(true);
      }),
    [],
  );

  useEffect(() => {
    if (sheet && !isOpen) {
      const timer = setTimeout(() => setSheet(null), ANIMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [sheet, isOpen]);

  return (
    <SheetContext value={showSheet}>
      {children}
      {sheet && (
        <BottomSheet label={sheet.props.title} isOpen={isOpen} onDismiss={() => sheet.closeSheet()}>
          <sheet.Content key={sheet.key} {...sheet.props} onClose={sheet.closeSheet} />
        </BottomSheet>
      )}
    </SheetContext>
  );
};

export default SheetProvider;
