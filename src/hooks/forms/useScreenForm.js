import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import useConfirmation from '~hooks/ui/useConfirmation';
import useValidatedForm from './useValidatedForm';

/**
 * A `useValidatedForm` that asks before its screen closes with unsaved changes. After a save, call
 * `closeScreen`, which runs its argument (by default, going back) without asking.
 */
const useScreenForm = (schema, defaultInputs) => {
  const form = useValidatedForm(schema, defaultInputs);
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const isClosing = useRef(false);

  const confirmDiscard = () =>
    askConfirmation({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  usePreventRemove(form.isDirty, async ({data}) => {
    if (isClosing.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const closeScreen = (navigateAway = navigation.goBack) => {
    isClosing.current = true;
    navigateAway();
  };

  return {...form, closeScreen};
};

export default useScreenForm;
