import {Button, Columns} from '~components/Common';
import SheetHeading from '~components/Sheets/SheetHeading';

/** The content of a sheet with a field or two. Saving closes it with the form's output. */
const FormSheet = ({form, title, message, submitLabel = 'Save', onClose, children}) => (
  <>
    <SheetHeading title={title} message={message} />
    {children}
    <Columns>
      <Button label="Cancel" variant="outline" onPress={onClose} />
      <Button
        label={submitLabel}
        isDisabled={!form.output}
        onPress={form.handleSubmit(output => onClose(output))}
      />
    </Columns>
  </>
);

export default FormSheet;
