import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getAdjustableProps } from '../../../components/adjustableProps';
import { useDragSession } from '../../../hooks/useDragSession';
import { createThemedStyles } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';
import { clamp } from '../../../utils/math';
import { useEditor, useEditorState } from '../editorContext';
import { Filmstrip } from './Filmstrip';
import {
  formatTime,
  getSnappedTimeSec,
  TIME_STEP_SEC,
  usePlayheadTimeSec,
} from './playheadTime';
import { enableMotion } from './togglePlayback';

const PLAYHEAD_WIDTH = 5;
/** Movement in points that decides between scrubbing and scrolling the panel. */
const SCRUB_THRESHOLD = 4;
const SCROLL_THRESHOLD = 12;

/** The filmstrip and its playhead. Moving the playhead pauses playback. */
export function Scrubber() {
  const styles = useStyles();
  const editor = useEditor();
  const { loopPhase } = editor;
  const isPlaying = useEditorState(state => state.isPlaying);
  const durationSec = useEditorState(state => state.project.motion.durationSec);
  const playheadTimeSec = usePlayheadTimeSec();
  const trackWidth = useSharedValue(0);
  const isScrubbing = useSharedValue(false);

  // The accessible value needs a render, so it follows only a resting playhead.
  const [restingTimeSec, setRestingTimeSec] = useState(0);
  useAnimatedReaction(
    () => (isPlaying || isScrubbing.get() ? null : playheadTimeSec.get()),
    timeSec => {
      if (timeSec !== null) {
        scheduleOnRN(setRestingTimeSec, timeSec);
      }
    },
  );

  const beginScrub = () => {
    editor.setPlaying(false);
    enableMotion(editor);
  };
  const seekToTime = (timeSec: number) => {
    beginScrub();
    loopPhase.set(timeSec / durationSec);
  };
  const getPhase = (x: number) => {
    'worklet';
    return clamp(x / trackWidth.get(), 0, 1);
  };
  const { startDrag, updateDrag, releaseDrag } = useDragSession({
    onStart: () => {
      isScrubbing.set(true);
      beginScrub();
    },
    onCommit: (phase: number) => {
      seekToTime(getSnappedTimeSec(phase, durationSec));
      isScrubbing.set(false);
    },
  });

  const pan = usePanGesture({
    activeOffsetX: [-SCRUB_THRESHOLD, SCRUB_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onActivate: event => startDrag(getPhase(event.x)),
    onUpdate: event => {
      const phase = getPhase(event.x);
      if (updateDrag(phase)) {
        loopPhase.set(phase);
      }
    },
    onFinalize: releaseDrag,
  });
  const tap = useTapGesture({
    maxDistance: SCROLL_THRESHOLD,
    onActivate: event => {
      startDrag(getPhase(event.x));
      releaseDrag();
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: loopPhase.get() * trackWidth.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({
          label: 'Timeline',
          value: restingTimeSec,
          valueText: isPlaying ? 'Playing' : formatTime(restingTimeSec),
          range: { min: 0, max: durationSec },
          step: TIME_STEP_SEC,
          onAdjust: isPlaying ? beginScrub : seekToTime,
        })}
        onLayout={event => trackWidth.set(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        <Filmstrip />
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  playhead: {
    position: 'absolute',
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    height: MIN_TOUCH_SIZE,
    borderRadius: PLAYHEAD_WIDTH / 2,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
    pointerEvents: 'none',
  },
}));
