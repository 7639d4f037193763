import {useState} from 'react';
import useFormInput from '~hooks/forms/useFormInput';
import FieldFrame from './FieldFrame';
import FieldInput from './FieldInput';

export const EMAIL_INPUT_PROPS = {keyboardType: 'email-address', autoCapitalize: 'none'};

export const NOTE_INPUT_PROPS = {multiline: true, autoCorrect: true};

const TextField = ({form, name, label, isRequired, hint, ...inputProps}) => {
  const {input, setInput, error} = useFormInput({form, name, label});
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      isFocused={isFocused}
      error={error}
      hint={hint}>
      <FieldInput
        label={label}
        value={input}
        onChangeText={setInput}
        onFocusChange={setIsFocused}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
