import {valibotResolver} from '@hookform/resolvers/valibot';
import {useCallback, useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import * as v from 'valibot';

/**
 * A form whose `schema` turns what the user typed (`inputs`) into stored values (`output`, which is
 * null while any input is invalid). Fields take the result as their `form` prop.
 */
const useValidatedForm = (schema, defaultInputs) => {
  const {control, formState, getFieldState, handleSubmit, reset, setValue} = useForm({
    defaultValues: defaultInputs,
    resolver: valibotResolver(schema),
  });
  const inputs = useWatch({control});
  const [labels, setLabels] = useState({});

  // The resolver answers asynchronously and updates only the edited field's error. Live results
  // and rules across fields need the whole form parsed in the render of each keystroke.
  const result = useMemo(() => v.safeParse(schema, inputs), [schema, inputs]);

  const registerLabel = useCallback(
    (name, label) => setLabels(current => ({...current, [name]: label})),
    [],
  );

  return {
    control,
    inputs,
    output: result.success ? result.output : null,
    errors: result.success ? {} : v.flatten(result.issues).nested,
    isDirty: formState.isDirty,
    isEdited: name => getFieldState(name).isTouched,
    labels,
    registerLabel,
    handleSubmit,
    setInput: (name, input) => setValue(name, input, {shouldDirty: true}),
    setInputs: nextInputs => reset(nextInputs, {keepDefaultValues: true, keepTouched: true}),
    resetInputs: reset,
  };
};

export default useValidatedForm;
