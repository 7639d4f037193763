import {useState} from 'react';
import {v4 as createId} from 'uuid';
import {createSectionDefaults} from '~domain/sections';
import useBid from '~hooks/bids/useBid';
import useSettings from '~hooks/settings/useSettings';
import SectionForm from './SectionForm';

const createNewSection = (footingLengthFt, settings) =>
  footingLengthFt
    ? {...createSectionDefaults('footing', settings), id: createId(), lengthFt: footingLengthFt}
    : {...createSectionDefaults('flatwork', settings), id: createId()};

/** Without `sectionId` it adds a section: a slab, or a footing when `footingLengthFt` is given. */
const SectionEditorScreen = ({route}) => {
  const {bidId, sectionId, footingLengthFt} = route.params;
  const {bid} = useBid(bidId);
  const {settings} = useSettings();
  // Held in state, because the screen is still visible after its section is deleted.
  const [initialSection] = useState(
    () =>
      bid.sections.find(({id}) => id === sectionId) ?? createNewSection(footingLengthFt, settings),
  );

  return (
    <SectionForm
      bid={bid}
      initialSection={initialSection}
      isNew={initialSection.id !== sectionId}
    />
  );
};

export default SectionEditorScreen;
