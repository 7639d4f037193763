import {useFocusEffect} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {useCallback} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {IconButton} from '~components/Common';
import {FieldInput} from '~components/Form';
import {HeaderFrame} from '~components/Layout';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, spacing} from '~theme';

const subscribeToBackButton = listener => {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};

/** Replaces the tall header, which would leave a small phone no results above the keyboard. */
const SearchHeader = ({query, onChangeQuery, onClose}) => {
  const styles = useThemedStyles(createStyles);
  useFocusEffect(useCallback(() => subscribeToBackButton(onClose), [onClose]));

  return (
    <HeaderFrame>
      <View style={styles.row}>
        <IconButton label="Close search" icon={ArrowLeft} variant="header" onPress={onClose} />
        <View style={styles.field}>
          <FieldInput
            label="Search bids"
            placeholder="Name, job, address or #"
            value={query}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            returnKeyType="search"
            onChangeText={onChangeQuery}
            onSubmitEditing={Keyboard.dismiss}
          />
          {query !== '' && (
            <IconButton label="Clear text" icon={X} onPress={() => onChangeQuery('')} />
          )}
        </View>
      </View>
    </HeaderFrame>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
    field: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.inputBorder,
      borderRadius: radii.button,
      borderWidth: 1,
      flex: 1,
      flexDirection: 'row',
    },
  });

export default SearchHeader;
