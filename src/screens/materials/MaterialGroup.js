import Fence from 'lucide-react-native/icons/fence';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Shovel from 'lucide-react-native/icons/shovel';
import Truck from 'lucide-react-native/icons/truck';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, RowContent, ThemedText} from '~components/Common';
import {spacing} from '~theme';

const GROUP_ICONS = {
  concrete: Truck,
  rebar: Grid3x3,
  forms: Fence,
  base: Layers,
  supplies: Paintbrush,
  haulAway: Shovel,
};

const MaterialGroup = ({group}) => (
  <Card>
    <View style={styles.heading}>
      <Icon icon={GROUP_ICONS[group.key]} color="textSecondary" />
      <ThemedText role="heading" variant="label" color="textSecondary">
        {group.title}
      </ThemedText>
    </View>
    {group.lines.map(({name, detail, quantity}) => (
      <View
        key={name}
        accessible
        role="group"
        aria-label={[name, quantity, detail].filter(Boolean).join(', ')}>
        <RowContent
          title={name}
          subtitle={detail}
          trailing={
            <ThemedText variant="heading" align="right" style={styles.quantity}>
              {quantity}
            </ThemedText>
          }
        />
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  heading: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  quantity: {maxWidth: '55%'},
});

export default MaterialGroup;
