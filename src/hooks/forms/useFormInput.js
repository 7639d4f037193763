import {useEffect} from 'react';
import {useController} from 'react-hook-form';
import {isBlankInput} from '~domain/schemas/inputs';

/** Connects one field to a `useValidatedForm`. A blank field has no error until it is edited. */
const useFormInput = ({form, name, label}) => {
  const {field, fieldState} = useController({control: form.control, name});
  const {registerLabel} = form;

  useEffect(() => registerLabel(name, label), [registerLabel, name, label]);

  const setInput = input => {
    field.onChange(input);
    // Marks the field as touched. A real blur does not, because it is no edit.
    field.onBlur();
  };

  const message = form.errors[name]?.[0];
  const isErrorShown = message && (fieldState.isTouched || !isBlankInput(field.value));

  return {input: field.value, setInput, error: isErrorShown ? message : undefined};
};

export default useFormInput;
