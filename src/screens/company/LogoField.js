import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';
import {IconButton, RowContent, Touchable} from '~components/Common';
import CompanyLogo from '~components/CompanyLogo';
import useFormInput from '~hooks/forms/useFormInput';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import useToast from '~hooks/ui/useToast';
import useServices from '~hooks/useServices';
import {radii, spacing} from '~theme';

const PICK_ERROR_MESSAGES = {
  denied: "Allow Bullfloat to use your photos in your phone's settings.",
  unsupported: 'Choose a PNG or JPEG picture.',
  too_large: 'That picture is too large. Choose a smaller one.',
  failed: "That picture couldn't be opened. Try another.",
};

const LogoField = ({form, name}) => {
  const styles = useThemedStyles(createStyles);
  const {imagePicker} = useServices();
  const showToast = useToast();
  const {input: logoUri, setInput} = useFormInput({form, name, label: 'Logo'});
  const title = logoUri ? 'Change logo' : 'Add your logo';

  const pickLogo = async () => {
    try {
      setInput((await imagePicker.pickLogo()) ?? logoUri);
    } catch (error) {
      showToast(PICK_ERROR_MESSAGES[error.code] ?? PICK_ERROR_MESSAGES.failed, 'error');
    }
  };

  return (
    <View style={[styles.box, !logoUri && styles.emptyBox]}>
      <Touchable label={title} onPress={pickLogo} style={styles.pickButton}>
        <RowContent
          icon={ImagePlus}
          leading={logoUri && <CompanyLogo uri={logoUri} size={56} />}
          title={title}
          subtitle="Choose from your photos"
        />
      </Touchable>
      {logoUri && <IconButton label="Remove logo" icon={Trash2} onPress={() => setInput(null)} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    box: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      flexDirection: 'row',
      paddingRight: spacing.sm,
    },
    emptyBox: {borderColor: colors.inputBorder, borderStyle: 'dashed'},
    pickButton: {flex: 1, justifyContent: 'center', minHeight: 88, paddingLeft: spacing.lg},
  });

export default LogoField;
