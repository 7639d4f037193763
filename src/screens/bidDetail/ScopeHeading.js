import Plus from 'lucide-react-native/icons/plus';
import {Button, GroupHeading} from '~components/Common';

/** The heading of the sections or the line items. At `maxCount`, the limit replaces its button. */
const ScopeHeading = ({title, addLabel, count, maxCount, onAdd}) =>
  count < maxCount ? (
    <GroupHeading
      title={title}
      action={<Button label={addLabel} icon={Plus} variant="link" onPress={onAdd} />}
    />
  ) : (
    <GroupHeading
      title={title}
      caption={`A bid holds up to ${maxCount}. Delete one to add another.`}
    />
  );

export default ScopeHeading;
