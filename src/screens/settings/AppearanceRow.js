import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import {ListRow} from '~components/Common';
import useSettings from '~hooks/settings/useSettings';
import useMenu from '~hooks/ui/useMenu';

const APPEARANCES = {
  system: {label: 'Match my phone', icon: Smartphone},
  light: {label: 'Light', caption: 'Easiest to read in the sun', icon: Sun},
  dark: {label: 'Dark', icon: Moon},
};

const AppearanceRow = () => {
  const {settings, saveSettings} = useSettings();
  const showMenu = useMenu();

  const menuItems = Object.entries(APPEARANCES).map(([appearance, item]) => ({
    ...item,
    isSelected: appearance === settings.appearance,
    onSelect: () => saveSettings({appearance}),
  }));

  return (
    <ListRow
      icon={Moon}
      title="Appearance"
      subtitle={APPEARANCES[settings.appearance].label}
      onPress={() => showMenu('Appearance', menuItems)}
    />
  );
};

export default AppearanceRow;
