import {Image, StyleSheet} from 'react-native';
import {lightPalette, radii} from '~theme';

// On white in both themes, as on the quote: most logos are dark artwork on a clear background.
const CompanyLogo = ({uri, size}) => (
  <Image
    alt="Company logo"
    aria-label="Company logo"
    source={{uri}}
    resizeMode="contain"
    style={[styles.logo, {height: size, width: size}]}
  />
);

const styles = StyleSheet.create({
  logo: {backgroundColor: lightPalette.surface, borderRadius: radii.input},
});

export default CompanyLogo;
