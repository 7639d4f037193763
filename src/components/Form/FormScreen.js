import {useState} from 'react';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Footer, Screen} from '~components/Layout';
import {sizes} from '~theme';
import {KEYBOARD_TOOLBAR_HEIGHT} from './FormKeyboardToolbar';

/** A Screen that keeps the focused field and the `footer`'s content above the keyboard. */
const FormScreen = ({header, footer, children}) => {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  // The keyboard covers the home indicator, so the footer's inset slides behind the toolbar.
  const stickyFooter = footer && (
    <KeyboardStickyView offset={{opened: insets.bottom - KEYBOARD_TOOLBAR_HEIGHT}}>
      <Footer onLayout={event => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}>
        {footer}
      </Footer>
    </KeyboardStickyView>
  );

  return (
    <Screen
      header={header}
      footer={stickyFooter}
      ScrollComponent={KeyboardAwareScrollView}
      bottomOffset={KEYBOARD_TOOLBAR_HEIGHT + footerHeight + sizes.touchTarget}
      extraKeyboardSpace={KEYBOARD_TOOLBAR_HEIGHT}>
      {children}
    </Screen>
  );
};

export default FormScreen;
