import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Pencil from 'lucide-react-native/icons/pencil';
import {Button, Icon, ListCard, ListRow, StateMessage, ThemedText} from '~components/Common';
import {Screen, StackHeader} from '~components/Layout';
import useSectionTemplates from '~hooks/settings/useSectionTemplates';
import useDeleteMenuItem from '~hooks/ui/useDeleteMenuItem';
import useMenu from '~hooks/ui/useMenu';
import {summarizeTemplate} from './summarizeTemplate';

const ADD_TEMPLATE_HINT =
  'To make your own, open a section of any bid and choose “Save as template” from its menu.';

const SectionTemplatesScreen = () => {
  const {templates, renameTemplate, deleteTemplate, restoreDefaultTemplates} =
    useSectionTemplates();
  const createDeleteMenuItem = useDeleteMenuItem();
  const showMenu = useMenu();
  const header = <StackHeader title="Section templates" subtitle="Start a section in one tap" />;

  const showTemplateMenu = template =>
    showMenu(template.name, [
      {label: 'Rename', icon: Pencil, onSelect: () => renameTemplate(template)},
      createDeleteMenuItem({
        noun: 'template',
        message: `Sections that you started from “${template.name}” stay as they are.`,
        onDelete: () => deleteTemplate(template),
      }),
    ]);

  if (templates.length === 0) {
    return (
      <Screen header={header}>
        <StateMessage icon={LayoutTemplate} title="No templates" message={ADD_TEMPLATE_HINT}>
          <Button label="Add the starter set" onPress={restoreDefaultTemplates} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ListCard>
        {templates.map(template => (
          <ListRow
            key={template.id}
            title={template.name}
            subtitle={summarizeTemplate(template)}
            trailing={<Icon icon={Ellipsis} color="textSecondary" />}
            onPress={() => showTemplateMenu(template)}
          />
        ))}
      </ListCard>
      <ThemedText variant="caption" color="textSecondary" align="center">
        {ADD_TEMPLATE_HINT}
      </ThemedText>
    </Screen>
  );
};

export default SectionTemplatesScreen;
