import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import {Button, Card, ListCard, ListRow, StateMessage} from '~components/Common';
import SectionThumbnail from '~components/SectionThumbnail';
import {MAX_SECTION_COUNT} from '~domain/schemas/bid';
import {getSectionTitle, summarizeSection} from '~domain/sections';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import ScopeHeading from './ScopeHeading';

const BidSections = ({bid}) => {
  const {navigate} = useNavigation();
  const withEntitlement = useEntitlementGate();
  const openEditor = withEntitlement(sectionId =>
    navigate('SectionEditor', {bidId: bid.id, sectionId}),
  );

  if (bid.sections.length === 0) {
    return (
      <Card>
        <StateMessage
          icon={Ruler}
          tone="warning"
          title="Measure the job"
          message="Add a slab, wall, footing or steps, and the price works itself out.">
          <Button label="Add Section" icon={Plus} variant="accent" onPress={openEditor} />
        </StateMessage>
      </Card>
    );
  }
  return (
    <>
      <ScopeHeading
        title="Sections"
        addLabel="Add Section"
        count={bid.sections.length}
        maxCount={MAX_SECTION_COUNT}
        onAdd={openEditor}
      />
      <ListCard>
        {bid.sections.map(section => (
          <ListRow
            key={section.id}
            leading={<SectionThumbnail section={section} width={48} height={44} />}
            title={getSectionTitle(section)}
            subtitle={summarizeSection(section)}
            onPress={() => openEditor(section.id)}
          />
        ))}
      </ListCard>
    </>
  );
};

export default BidSections;
