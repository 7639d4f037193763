import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {spacing} from '~theme';

/**
 * A fixed header, scrolling content and a fixed footer. A screen that brings its own list passes
 * `isScrollable={false}`. Other props go to the scroll view.
 */
const Screen = ({
  header,
  footer,
  isScrollable = true,
  ScrollComponent = ScrollView,
  children,
  ...scrollProps
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollComponent
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, {paddingBottom}]}
          {...scrollProps}>
          {children}
        </ScrollComponent>
      ) : (
        children
      )}
      {footer}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    screen: {backgroundColor: colors.background, flex: 1},
    content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  });

export default Screen;
