import {memo} from 'react';
import useTheme from '~hooks/ui/useTheme';
import {sizes} from '~theme';

/** Draws a Lucide icon in a color of the theme. The text beside it carries the meaning. */
const Icon = ({icon: LucideIcon, color = 'text', size = sizes.icon}) => {
  const {colors} = useTheme();

  return <LucideIcon aria-hidden color={colors[color]} size={size} style={{minWidth: size}} />;
};

// A form renders on every keystroke, and an SVG is slow to render.
export default memo(Icon);
