import {get} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {Button, ThemedText} from '~components/Common';
import {isBlankInput} from '~domain/schemas/inputs';
import {formatList} from '~domain/text';

const describeInvalidFields = ({errors, inputs, labels}) => {
  const formatLabels = names => formatList(names.map(name => labels[name].toLowerCase()));
  const invalidNames = Object.keys(errors).filter(name => labels[name]);
  const filledNames = invalidNames.filter(name => !isBlankInput(get(inputs, name)));
  if (filledNames.length > 0) {
    return `Needs fixing: ${formatLabels(filledNames)}`;
  }
  return invalidNames.length > 0 ? `Still needed: ${formatLabels(invalidNames)}` : null;
};

/** Calls `onSubmit` with the form's output. While that is invalid, it names the fields at fault. */
const SubmitButton = ({form, label = 'Save', onSubmit, ...buttonProps}) => {
  const hint = describeInvalidFields(form);

  const submitForm = form.handleSubmit(output => {
    Keyboard.dismiss();
    return onSubmit(output);
  });

  return (
    <>
      {hint && (
        <ThemedText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {hint}
        </ThemedText>
      )}
      <Button label={label} isDisabled={!form.output} onPress={submitForm} {...buttonProps} />
    </>
  );
};

export default SubmitButton;
