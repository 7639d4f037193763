import Copy from 'lucide-react-native/icons/copy';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {StackHeader} from '~components/Layout';
import {getSectionTitle} from '~domain/sections';
import useSectionTemplates from '~hooks/useSectionTemplates';
import useToast from '~hooks/useToast';
import {parseTemplateOptions} from './form/sectionForm';

/** `onDelete` is null for a section that is not saved yet. */
const SectionHeader = ({bid, form, onDuplicate, onDelete}) => {
  const {addTemplate} = useSectionTemplates();
  const showToast = useToast();
  const name = form.inputs.name.trim();

  const saveAsTemplate = () => {
    const options = parseTemplateOptions(form.inputs);
    return options ? addTemplate(name, options) : showToast('Fix the marked field first.', 'error');
  };

  return (
    <StackHeader
      title={getSectionTitle({name, kind: form.inputs.kind, shape: form.inputs.flatwork.shape})}
      subtitle={`#${bid.number} · ${bid.customer.name}`}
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
        onDelete && {label: 'Delete', icon: Trash2, isDestructive: true, onSelect: onDelete},
      ]}
    />
  );
};

export default SectionHeader;
