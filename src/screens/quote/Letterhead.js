import {useMemo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {readAspectRatio} from '~domain/quote';
import {spacing} from '~theme';

const MAX_LOGO_WIDTH = 200;
const MAX_LOGO_HEIGHT = 56;

const calculateLogoSize = logoUri => {
  const aspectRatio = readAspectRatio(logoUri);
  const width = Math.min(MAX_LOGO_WIDTH, MAX_LOGO_HEIGHT * aspectRatio);
  return {width, height: width / aspectRatio};
};

const Letterhead = ({company: {logoUri, name, address, contacts}, onLogoLoadEnd}) => {
  const logoSize = useMemo(() => logoUri && calculateLogoSize(logoUri), [logoUri]);

  return (
    <View style={styles.letterhead}>
      {logoUri && (
        <Image
          alt="Company logo"
          aria-label="Company logo"
          source={{uri: logoUri}}
          resizeMode="contain"
          // Android would still be fading the logo in when the view is captured.
          fadeDuration={0}
          onLoadEnd={onLogoLoadEnd}
          style={logoSize}
        />
      )}
      <View style={styles.company}>
        <ThemedText variant="heading">{name}</ThemedText>
        <View style={styles.contacts}>
          {[address, ...contacts].filter(Boolean).map((text, index) => (
            <ThemedText key={index} variant="caption" color="textSecondary" style={styles.contact}>
              {text}
            </ThemedText>
          ))}
        </View>
      </View>
    </View>
  );
};

// Beside a wide logo the company has less than its flexBasis, and wraps below it.
const styles = StyleSheet.create({
  letterhead: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  company: {flexBasis: 180, flexGrow: 1, justifyContent: 'center'},
  contacts: {columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap'},
  contact: {flexShrink: 1},
});

export default Letterhead;
