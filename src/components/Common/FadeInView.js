import Animated, {FadeIn} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '~theme';

const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);

/** A View for content that opens. Reanimated skips the fade when the user has reduced motion. */
const FadeInView = props => <Animated.View entering={FADE_IN} {...props} />;

export default FadeInView;
