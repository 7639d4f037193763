import {View} from 'react-native';
import {ThemedText} from '~components/Common';
import AppMark from './AppMark';
import HeaderBar from './HeaderBar';
import HeaderFrame from './HeaderFrame';

/** The header of screens outside the user's own data. It needs no navigator. */
const BrandHeader = ({title, subtitle, action}) => (
  <HeaderFrame>
    <HeaderBar leading={<AppMark />} title="Bullfloat" titleVariant="heading" actions={action} />
    {Boolean(title) && (
      <View>
        <ThemedText role="heading" variant="title" color="onHeader">
          {title}
        </ThemedText>
        <ThemedText color="onHeaderSecondary">{subtitle}</ThemedText>
      </View>
    )}
  </HeaderFrame>
);

export default BrandHeader;
