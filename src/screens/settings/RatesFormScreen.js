import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {Notice} from '~components/Common';
import {FormScreen, SubmitButton} from '~components/Form';
import {StackHeader} from '~components/Layout';
import useConfirmation from '~hooks/ui/useConfirmation';
import useToast from '~hooks/ui/useToast';

/** What Unit prices and Production rates share: Save, Reset and the notice on starting values. */
const RatesFormScreen = ({form, title, subtitle, isReviewed, onSave, onReset, children}) => {
  const askConfirmation = useConfirmation();
  const showToast = useToast();

  const submitRates = output => {
    onSave(output);
    showToast(`${title} saved`);
    form.closeScreen();
  };

  const confirmReset = async () => {
    const isConfirmed = await askConfirmation({
      title: `Reset your ${title.toLowerCase()}?`,
      message: "Drafts will go back to the starting values. Bids you've sent won't change.",
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) {
      onReset();
      showToast(`${title} reset`);
    }
  };

  const menuItems = [{label: 'Reset to starting values', icon: RotateCcw, onSelect: confirmReset}];

  return (
    <FormScreen
      header={<StackHeader title={title} subtitle={subtitle} menuItems={menuItems} />}
      footer={<SubmitButton form={form} onSubmit={submitRates} />}>
      {!isReviewed && (
        <Notice
          tone="info"
          icon={Info}
          message="These are starting values for a four-person US crew. Change them to your own, then save."
        />
      )}
      {children}
    </FormScreen>
  );
};

export default RatesFormScreen;
