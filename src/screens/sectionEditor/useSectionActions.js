import {useNavigation} from '@react-navigation/native';
import {v4 as createId} from 'uuid';
import {removeById, upsertById} from '~domain/collections';
import {MAX_SECTION_COUNT} from '~domain/schemas/bid';
import {copySection} from '~domain/sections';
import useBidActions from '~hooks/bids/useBidActions';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useToast from '~hooks/ui/useToast';

const SECTION_LIMIT_MESSAGE = `A bid holds up to ${MAX_SECTION_COUNT} sections. Delete one, or put the rest on another bid.`;

/** The actions that change the sections of `bid` and then leave the editor of `form`. */
const useSectionActions = (bid, form) => {
  const navigation = useNavigation();
  const {saveScope} = useBidActions(bid.id);
  const showToast = useToast();
  const withEntitlement = useEntitlementGate();

  const saveAndClose = async (sections, navigateAway) => {
    if (sections.length > MAX_SECTION_COUNT) {
      showToast(SECTION_LIMIT_MESSAGE, 'error');
    } else if (await saveScope({sections})) {
      form.closeScreen(navigateAway);
    }
  };

  const replaceEditor = (params, message) => {
    navigation.replace('SectionEditor', {bidId: bid.id, ...params});
    showToast(message);
  };

  /** Calls `action` with the bid's sections as edited, if the form is valid and one more fits. */
  const withEditedSections = action => () => {
    if (!form.output) {
      return showToast('Finish this section first.', 'error');
    }
    const sections = upsertById(bid.sections, form.output);
    return sections.length < MAX_SECTION_COUNT
      ? action(sections)
      : showToast(SECTION_LIMIT_MESSAGE, 'error');
  };

  const saveSection = section =>
    form.isDirty ? saveAndClose(upsertById(bid.sections, section)) : form.closeScreen();

  const duplicateSection = withEditedSections(sections => {
    const copy = copySection(form.output, createId());
    return saveAndClose([...sections, copy], () =>
      replaceEditor({sectionId: copy.id}, 'Duplicated. This is the copy.'),
    );
  });

  const addFooting = withEditedSections(sections =>
    saveAndClose(sections, () =>
      replaceEditor({footingLengthFt: form.output.lengthFt}, 'Wall saved'),
    ),
  );

  const deleteSection = section => saveAndClose(removeById(bid.sections, section.id));

  return {
    saveSection: withEntitlement(saveSection),
    duplicateSection: withEntitlement(duplicateSection),
    addFooting: withEntitlement(addFooting),
    deleteSection: withEntitlement(deleteSection),
  };
};

export default useSectionActions;
