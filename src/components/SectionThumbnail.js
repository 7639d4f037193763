import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {buildSectionThumbnail} from '~domain/drawing';
import useTheme from '~hooks/ui/useTheme';

/** A section's outline and joints. */
const SectionThumbnail = ({section, width, height}) => {
  const {slab, joint, text} = useTheme().colors;
  const {paths} = buildSectionThumbnail(section, {width, height});

  return (
    <Svg aria-hidden width={width} height={height} style={{minWidth: width}}>
      <Path d={paths.outline} fill={slab} fillRule="evenodd" />
      <Path d={paths.joints} fill="none" stroke={joint} strokeWidth={0.6} />
      <Path d={paths.outline} fill="none" stroke={text} strokeWidth={1.2} strokeLinejoin="round" />
    </Svg>
  );
};

export default memo(SectionThumbnail);
