import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Button, Icon, ListRow, ThemedText} from '~components/Common';

/** Closes with one of `items`, each {label, icon, caption?, isSelected?, isDestructive?}. */
const MenuSheet = ({title, items, onClose}) => (
  <>
    <ThemedText role="heading" variant="heading" numberOfLines={2}>
      {title}
    </ThemedText>
    <View>
      {items.map(item => (
        <ListRow
          key={item.label}
          icon={item.icon}
          title={item.label}
          subtitle={item.caption}
          color={item.isDestructive ? 'error' : 'text'}
          label={item.isSelected ? `${item.label}, selected` : item.label}
          trailing={item.isSelected ? <Icon icon={Check} color="primary" /> : null}
          onPress={() => onClose(item)}
        />
      ))}
    </View>
    <Button label="Cancel" variant="outline" onPress={onClose} />
  </>
);

export default MenuSheet;
