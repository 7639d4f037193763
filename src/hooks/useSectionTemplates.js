import {v4 as createId} from 'uuid';
import TemplateNameSheet from '~components/TemplateNameSheet';
import {removeById, upsertById} from '~domain/lists';
import {DEFAULT_SECTION_TEMPLATES, findTemplateByName} from '~domain/sections';
import useConfirmation from './useConfirmation';
import useSettings from './useSettings';
import useSheet from './useSheet';
import useToast from './useToast';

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
      submitLabel: 'Save template',
      initialName,
      otherTemplates: [],
    });
    if (!answer) {
      return;
    }
    const existingTemplate = findTemplateByName(templates, answer.name);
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

  const deleteTemplate = async template => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this template?',
      message: `Sections that you started from “${template.name}” stay as they are.`,
      confirmLabel: 'Delete template',
      isDestructive: true,
    });
    if (isConfirmed) {
      saveTemplates(removeById(templates, template.id));
    }
  };

  const restoreDefaultTemplates = () => saveTemplates(DEFAULT_SECTION_TEMPLATES);

  return {templates, addTemplate, renameTemplate, deleteTemplate, restoreDefaultTemplates};
};

export default useSectionTemplates;
