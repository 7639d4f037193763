import {useEffect} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {ANIMATION_DURATION_MS, radii, spacing} from '~theme';

const BottomSheet = ({label, isOpen, onDismiss, children}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, {duration: ANIMATION_DURATION_MS}));
  }, [progress, isOpen]);

  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: `${(1 - progress.get()) * 100}%`}],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-modal={isOpen}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={!isOpen}
        onAccessibilityEscape={onDismiss}
        style={[styles.overlay, {paddingTop: insets.top + spacing.lg}]}>
        <Animated.View style={[styles.scrim, fadeStyle]}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onDismiss}
            style={styles.scrimButton}
          />
        </Animated.View>
        <Animated.View style={[styles.sheet, !isOpen && styles.closingSheet, slideStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.xl)},
            ]}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    overlay: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
    scrim: {backgroundColor: colors.scrim, inset: 0, position: 'absolute'},
    scrimButton: {flex: 1},
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      flexShrink: 1,
    },
    closingSheet: {pointerEvents: 'none'},
    content: {gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl},
  });

export default BottomSheet;
