import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {IconButton} from '~components/Common';
import useMenu from '~hooks/ui/useMenu';
import HeaderBar from './HeaderBar';
import HeaderFrame from './HeaderFrame';

/** The header of a pushed screen. `menuItems` are the items of `useMenu`. */
const StackHeader = ({title, subtitle, action, menuItems, children}) => {
  const navigation = useNavigation();
  const showMenu = useMenu();

  const backButton = (
    <IconButton label="Back" icon={ArrowLeft} variant="header" onPress={navigation.goBack} />
  );
  const menuButton = menuItems && (
    <IconButton
      label="More actions"
      icon={Ellipsis}
      variant="header"
      onPress={() => showMenu(title, menuItems)}
    />
  );

  return (
    <HeaderFrame>
      <HeaderBar
        leading={backButton}
        title={title}
        titleVariant="heading"
        subtitle={subtitle}
        actions={action ?? menuButton}
      />
      {children}
    </HeaderFrame>
  );
};

export default StackHeader;
