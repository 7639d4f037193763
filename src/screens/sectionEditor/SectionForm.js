import {useMemo} from 'react';
import {SegmentedControl} from '~components/Common';
import {FormScreen, TextField} from '~components/Form';
import useScreenForm from '~hooks/forms/useScreenForm';
import useSettings from '~hooks/settings/useSettings';
import FlatworkFields from './fields/FlatworkFields';
import FootingFields from './fields/FootingFields';
import StepsFields from './fields/StepsFields';
import TemplateChips from './fields/TemplateChips';
import WallFields from './fields/WallFields';
import {createSectionFormSchema, getSectionInputs} from './form/sectionForm';
import SectionEditorFooter from './SectionEditorFooter';
import SectionEditorHeader from './SectionEditorHeader';
import useSectionActions from './useSectionActions';

const KIND_OPTIONS = [
  {value: 'flatwork', label: 'Flatwork'},
  {value: 'wall', label: 'Wall'},
  {value: 'footing', label: 'Footing'},
  {value: 'steps', label: 'Steps'},
];

const SectionForm = ({bid, initialSection, isNew}) => {
  const {settings} = useSettings();
  const schema = useMemo(() => createSectionFormSchema(initialSection), [initialSection]);
  const form = useScreenForm(schema, getSectionInputs(initialSection, settings));
  const actions = useSectionActions(bid, form);
  const {kind} = form.inputs;

  const nameFields = (
    <>
      {isNew && <TemplateChips form={form} />}
      <TextField form={form} name="name" label="Name on the quote" placeholder="Optional" />
    </>
  );

  return (
    <FormScreen
      header={
        <SectionEditorHeader
          bid={bid}
          form={form}
          onDuplicate={actions.duplicateSection}
          onDelete={isNew ? null : () => actions.deleteSection(initialSection)}
        />
      }
      footer={<SectionEditorFooter bidId={bid.id} form={form} onSave={actions.saveSection} />}>
      <SegmentedControl
        label="Kind of section"
        options={KIND_OPTIONS}
        value={kind}
        onChange={value => form.setInput('kind', value)}
      />
      {kind === 'flatwork' && <FlatworkFields form={form} nameFields={nameFields} />}
      {kind === 'wall' && (
        <WallFields form={form} nameFields={nameFields} onAddFooting={actions.addFooting} />
      )}
      {kind === 'footing' && <FootingFields form={form} nameFields={nameFields} />}
      {kind === 'steps' && <StepsFields form={form} nameFields={nameFields} />}
    </FormScreen>
  );
};

export default SectionForm;
