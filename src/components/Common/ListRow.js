import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import Icon from './Icon';
import RowContent from './RowContent';
import Touchable from './Touchable';

const CHEVRON = <Icon icon={ChevronRight} color="textSecondary" />;

/** A pressable RowContent. Pass `label` when `trailing` holds text that a screen reader needs. */
const ListRow = ({title, subtitle, label, trailing = CHEVRON, isDisabled, onPress, ...content}) => (
  <Touchable
    label={label ?? [title, subtitle].filter(Boolean).join(', ')}
    isDisabled={isDisabled}
    onPress={onPress}
    style={[styles.row, isDisabled && styles.disabledRow]}>
    <RowContent title={title} subtitle={subtitle} trailing={trailing} {...content} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {justifyContent: 'center', paddingVertical: spacing.md},
  disabledRow: {opacity: 0.45},
});

export default ListRow;
