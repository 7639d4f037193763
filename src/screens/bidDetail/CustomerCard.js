import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import {Button, Card, Chip, Columns, GroupHeading, RowContent} from '~components/Common';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useLinks from '~hooks/ui/useLinks';

const CustomerCard = ({bid}) => {
  const {navigate} = useNavigation();
  const {openDialer, openSms, openMail, openMap} = useLinks();
  const withEntitlement = useEntitlementGate();
  const {name, phone, email, siteAddress} = bid.customer;
  const contactLines = [phone, email, siteAddress].filter(Boolean);
  const openForm = withEntitlement(() => navigate('BidForm', {bidId: bid.id}));

  return (
    <>
      <GroupHeading
        title="Customer"
        action={
          <Button
            label="Edit"
            aria-label="Edit customer"
            icon={Pencil}
            variant="link"
            onPress={openForm}
          />
        }
      />
      <Card>
        <RowContent
          title={name}
          subtitle={contactLines.join('\n') || 'No phone, email or address yet'}
        />
        {contactLines.length > 0 && (
          <Columns minColumnWidth={120}>
            {phone !== '' && (
              <Chip
                label="Call"
                aria-label={`Call ${name}`}
                icon={Phone}
                onPress={() => openDialer(phone)}
              />
            )}
            {phone !== '' && (
              <Chip
                label="Text"
                aria-label={`Text ${name}`}
                icon={MessageSquare}
                onPress={() => openSms(phone)}
              />
            )}
            {email !== '' && (
              <Chip
                label="Email"
                aria-label={`Email ${name}`}
                icon={Mail}
                onPress={() => openMail(email)}
              />
            )}
            {siteAddress !== '' && (
              <Chip
                label="Map"
                aria-label={`Map of ${siteAddress}`}
                icon={MapPin}
                onPress={() => openMap(siteAddress)}
              />
            )}
          </Columns>
        )}
      </Card>
    </>
  );
};

export default CustomerCard;
