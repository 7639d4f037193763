import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {Button, Notice} from '~components/Common';
import {formatNumberInput} from '~domain/numbers';
import {suggestJointSpacing} from '~domain/sections';

const JointAdvice = ({form}) => {
  const spacingFt = form.output && suggestJointSpacing(form.output);
  if (spacingFt === null) {
    return null;
  }

  return (
    <Notice tone="info" icon={Lightbulb} message="Panels this long tend to crack.">
      <Button
        label={`Space joints at ${spacingFt} ft`}
        variant="surface"
        onPress={() => form.setInput('flatwork.jointSpacingFt', formatNumberInput(spacingFt))}
      />
    </Notice>
  );
};

export default JointAdvice;
