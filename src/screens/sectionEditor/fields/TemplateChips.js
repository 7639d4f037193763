import {useState} from 'react';
import {get} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {ChipGroup, ThemedText} from '~components/Common';
import useSettings from '~hooks/settings/useSettings';
import {spacing} from '~theme';
import {applyTemplate} from '../form/sectionForm';

const LABEL = 'Start from a template';

/** The templates of the chosen kind. */
const TemplateChips = ({form}) => {
  const {settings} = useSettings();
  const [selectedId, setSelectedId] = useState(null);
  const {kind} = form.inputs;
  const templates = settings.sectionTemplates.filter(({options}) => options.kind === kind);
  if (templates.length === 0) {
    return null;
  }

  const selectTemplate = templateId => {
    const template = templates.find(({id}) => id === templateId);
    form.setInputs(applyTemplate(form.inputs, template, settings));
    // A user may type these before reaching the chips, and would not see them change.
    ['name', `${kind}.thicknessIn`, `${kind}.wastePct`]
      .filter(form.isEdited)
      .forEach(name => form.setInput(name, get(form.inputs, name)));
    setSelectedId(templateId);
  };

  return (
    <View style={styles.field}>
      <ThemedText variant="label">{LABEL}</ThemedText>
      <ChipGroup
        label={LABEL}
        options={templates.map(({id, name}) => ({value: id, label: name}))}
        value={selectedId}
        onChange={selectTemplate}
      />
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: spacing.inline}});

export default TemplateChips;
