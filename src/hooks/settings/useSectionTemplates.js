import {v4 as createId} from 'uuid';
import TemplateNameSheet from '~components/Sheets/TemplateNameSheet';
import {findByName, removeById, upsertById} from '~domain/collections';
import {DEFAULT_SECTION_TEMPLATES} from '~domain/sections';
import useConfirmation from '~hooks/ui/useConfirmation';
import useSheet from '~hooks/ui/useSheet';
import useToast from '~hooks/ui/useToast';
import useSettings from './useSettings';

/** The section templates, and their actions, which ask the user for a name or a confirmation. */
const useSectionTemplates = () => {
  const {settings, saveSettings} = useSettings();
  const askConfirmation = useConfirmation();
  const showSheet = useSheet();
  const showToast = useToast();
  const templates = settings.sectionTemplates;

  const saveTemplates = sectionTemplates => saveSettings({sectionTemplates});

  const confirmReplacement = ({name}) =>
    askConfirmation({
      title: 'Replace the template?',
      message: `You already have one named “${name}”. It will take this section's options.`,
      confirmLabel: 'Replace template',
      cancelLabel: 'Use another name',
    });

  const addTemplate = async (initialName, options) => {
    const answer = await showSheet(TemplateNameSheet, {
      title: 'Save as template',
      message: "It keeps this section's options, but not its measurements.",
      initialName,
      otherTemplates: [],
    });
    if (!answer) {
      return;
    }
    const existingTemplate = findByName(templates, answer.name);
    if (existingTemplate && !(await confirmReplacement(existingTemplate))) {
      await addTemplate(answer.name, options);
      return;
    }
    const id = existingTemplate?.id ?? createId();
    saveTemplates(upsertById(templates, {id, name: answer.name, options}));
    showToast('Template saved');
  };

  const renameTemplate = async template => {
    const answer = await showSheet(TemplateNameSheet, {
      title: 'Rename template',
      initialName: template.name,
      otherTemplates: removeById(templates, template.id),
    });
    if (answer) {
      saveTemplates(upsertById(templates, {...template, name: answer.name}));
    }
  };

  const deleteTemplate = template => saveTemplates(removeById(templates, template.id));

  const restoreDefaultTemplates = () => saveTemplates(DEFAULT_SECTION_TEMPLATES);

  return {templates, addTemplate, renameTemplate, deleteTemplate, restoreDefaultTemplates};
};

export default useSectionTemplates;
