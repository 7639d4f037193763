import Copy from 'lucide-react-native/icons/copy';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import {StackHeader} from '~components/Layout';
import {formatBidSubtitle} from '~domain/bidList';
import {getSectionTitle} from '~domain/sections';
import useSectionTemplates from '~hooks/settings/useSectionTemplates';
import useDeleteMenuItem from '~hooks/ui/useDeleteMenuItem';
import useToast from '~hooks/ui/useToast';
import {parseTemplateOptions} from './form/sectionForm';

/** `onDelete` is null for a section that is not saved yet. */
const SectionEditorHeader = ({bid, form, onDuplicate, onDelete}) => {
  const {addTemplate} = useSectionTemplates();
  const createDeleteMenuItem = useDeleteMenuItem();
  const showToast = useToast();
  const name = form.inputs.name.trim();

  const saveAsTemplate = () => {
    const options = parseTemplateOptions(form.inputs);
    return options ? addTemplate(name, options) : showToast('Fix the marked field first.', 'error');
  };

  return (
    <StackHeader
      title={getSectionTitle({name, kind: form.inputs.kind, shape: form.inputs.flatwork.shape})}
      subtitle={formatBidSubtitle(bid)}
      menuItems={[
        {
          label: 'Duplicate',
          caption: 'Saves this section and opens a copy',
          icon: Copy,
          onSelect: onDuplicate,
        },
        {
          label: 'Save as template',
          caption: 'Reuse these options on other jobs',
          icon: LayoutTemplate,
          onSelect: saveAsTemplate,
        },
        onDelete &&
          createDeleteMenuItem({
            noun: 'section',
            message: 'It comes off the bid and its material list.',
            onDelete,
          }),
      ]}
    />
  );
};

export default SectionEditorHeader;
