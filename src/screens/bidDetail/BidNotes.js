import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';
import {GroupHeading, ListCard, ThemedText} from '~components/Common';
import {spacing} from '~theme';
import IconCaption from './IconCaption';

const BidNotes = ({bid}) => {
  const notes = [
    {icon: FileText, caption: 'Note to customer · on the quote', text: bid.customerNote},
    {icon: Lock, caption: 'Private notes · only for you', text: bid.notes},
  ].filter(({text}) => text !== '');

  if (notes.length === 0) {
    return null;
  }
  return (
    <>
      <GroupHeading title="Notes" />
      <ListCard>
        {notes.map(({icon, caption, text}) => (
          <View key={caption} style={styles.note}>
            <IconCaption icon={icon} text={caption} />
            <ThemedText selectable>{text}</ThemedText>
          </View>
        ))}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({note: {gap: spacing.xs, paddingVertical: spacing.lg}});

export default BidNotes;
