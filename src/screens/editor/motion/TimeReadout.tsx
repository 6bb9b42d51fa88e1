import { TextInput, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { DURATION_SEC_RANGE } from '../../../document/limits';
import { createThemedStyles } from '../../../theme/theme';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import { TEXT_STYLES } from '../../../theme/typography';
import { formatTime, usePlayheadTimeSec } from './playheadTime';

// Unlike `Text`, an input's content can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The playhead's time. Screen readers get it from the scrubber instead. */
export function TimeReadout() {
  const styles = useStyles();
  const timeSec = usePlayheadTimeSec();
  const animatedProps = useAnimatedProps(() => {
    const text = formatTime(timeSec.get());
    return { text, defaultValue: text };
  });

  return (
    <View aria-hidden style={styles.container}>
      <AppText variant="readout" style={styles.widthSpacer}>
        {formatTime(DURATION_SEC_RANGE.max)}
      </AppText>
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        animatedProps={animatedProps}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { pointerEvents: 'none' },
  widthSpacer: { opacity: 0, paddingLeft: 2 },
  input: {
    ...TEXT_STYLES.readout,
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    textAlign: 'right',
    color: colors.text,
  },
}));
