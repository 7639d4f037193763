import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {buildQuoteMessage, renderQuoteHtml} from '~domain/quote';
import useReminderPermission from '~hooks/reminders/useReminderPermission';
import useServices from '~hooks/useServices';
import {sendBid} from '~redux/reducers/quoteThunks';
import {lightPalette} from '~theme';

/** Returns sendQuote(channel), where `channel` is 'email', 'text', 'print' or 'share'. */
const useSendQuote = ({bid, quote, quotedAt, captureImage}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {pdf, printing, sharing} = useServices();
  const {requestPermission} = useReminderPermission();
  const [pendingChannel, setPendingChannel] = useState(null);
  const [failedChannel, setFailedChannel] = useState(null);

  const {email, phone} = bid.customer;
  const {fileName, subject, message} = buildQuoteMessage(quote, bid);

  const createAttachment = channel =>
    channel === 'text'
      ? captureImage()
      : pdf.createFile({html: renderQuoteHtml(quote, lightPalette), fileName});

  const openByChannel = {
    email: filePath => sharing.sendEmail({recipient: email, subject, message, filePath}),
    text: imageUri => sharing.sendSms({recipient: phone, message, imageUri}),
    print: filePath => printing.printFile({filePath, jobName: fileName}),
    share: filePath => sharing.shareFile({subject, message, filePath}),
  };

  const sendQuote = async channel => {
    setPendingChannel(channel);
    setFailedChannel(null);
    try {
      const attachment = await createAttachment(channel);
      // A composer resolves as it opens, so asking afterwards would put the prompt on top of it.
      await requestPermission();
      // A user who has left may have changed the bid since the attachment was created.
      if (navigation.isFocused()) {
        const openComposer = () => openByChannel[channel](attachment);
        await dispatch(sendBid(bid.id, {sentAt: quotedAt, openComposer}));
      }
    } catch {
      setFailedChannel(channel);
    }
    setPendingChannel(null);
  };

  return {sendQuote, pendingChannel, failedChannel, dismissFailure: () => setFailedChannel(null)};
};

export default useSendQuote;
