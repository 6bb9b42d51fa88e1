import {
  Canvas,
  ImageShader,
  RoundedRect,
  Shader,
  useImage,
  type SkImage,
} from '@shopify/react-native-skia';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { useOverlayStore } from '../../../components/overlay/overlayStore';
import type { Design } from '../../../document/types';
import { useLoopClock } from '../../../hooks/useLoopClock';
import { MOTION_STYLES, type MotionStyle } from '../../../motion/registry';
import { useServices } from '../../../providers/servicesContext';
import type { FrameRequest } from '../../../render/types';
import { compileShader } from '../../../shader/compileShader';
import { RADIUS } from '../../../theme/tokens';
import type { Rect } from '../../../utils/geometry';
import { useEditorState } from '../editorContext';
import { buildPreviewShader, getPreviewUniforms } from './stylePreviewShader';

const STILL_SIZE = { width: 256, height: 256 };
const STILL_CACHE_TIME_MS = 10_000;
const LOOP_DURATION_SEC = 3;
/** 20 frames a second, which leaves most of the display's frames to the Editor's canvas. */
const FRAME_COUNT = 60;
/** Near the furthest pose, which is the one shown under reduced motion. */
const INITIAL_PHASE = 0.22;

export type PreviewRects = Partial<Record<MotionStyle, Rect>>;

function useStill(design: Design): SkImage | null {
  const { renderer } = useServices();
  const request: FrameRequest = {
    design,
    timeSec: 0,
    size: STILL_SIZE,
    colorSpace: 'srgb',
    flattenAlpha: true,
  };
  const { data: bytes } = useQuery({
    queryKey: ['styleStill', request],
    queryFn: ({ signal }) =>
      renderer.renderImage(
        request,
        { format: 'jpeg', quality: 95 },
        { signal },
      ),
    placeholderData: keepPreviousData,
    gcTime: STILL_CACHE_TIME_MS,
  });
  return useImage(bytes);
}

/** Returns the phase at the middle of the current frame of the previews' loop. */
function usePreviewPhase(design: Design): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const isCovered = useOverlayStore(state => state.overlays.length > 0);
  const loopPhase = useSharedValue(INITIAL_PHASE);
  const clockDesign = useSharedValue<Design>({
    ...design,
    motion: { ...design.motion, durationSec: LOOP_DURATION_SEC },
  });
  useLoopClock(clockDesign, loopPhase, !isMotionReduced && !isCovered);
  return useDerivedValue(
    () => (Math.floor(loopPhase.get() * FRAME_COUNT) + 0.5) / FRAME_COUNT,
  );
}

interface StylePreviewProps {
  design: Design;
  motionStyle: MotionStyle;
  rect: Rect;
  source: string;
  still: SkImage;
  loopPhase: DerivedValue<number>;
}

function StylePreview(props: StylePreviewProps) {
  const { design, motionStyle, rect, source, still, loopPhase } = props;
  const program = useMemo(() => compileShader(source), [source]);
  const uniforms = useDerivedValue(() =>
    getPreviewUniforms(design, motionStyle, rect, loopPhase.get()),
  );
  return (
    <RoundedRect {...rect} r={RADIUS.badge}>
      <Shader source={program} uniforms={uniforms}>
        <ImageShader
          image={still}
          rect={rect}
          fit="fill"
          tx="clamp"
          ty="clamp"
        />
      </Shader>
    </RoundedRect>
  );
}

/** Fills its parent with one canvas, which shows the design moving in each style at `rects`. */
export function StylePreviews({ rects }: { rects: PreviewRects }) {
  const design = useEditorState(state => state.project);
  const still = useStill(design);
  const loopPhase = usePreviewPhase(design);

  const renderPreview = (motionStyle: MotionStyle) => {
    const rect = rects[motionStyle];
    if (!rect || !still) {
      return null;
    }
    const source = buildPreviewShader(design, motionStyle, rect);
    // The key keeps the uniforms of one program from reaching the next.
    return (
      <StylePreview
        key={source}
        {...{ design, motionStyle, rect, source, still, loopPhase }}
      />
    );
  };

  return (
    <View aria-hidden style={styles.overlay}>
      <Canvas style={styles.canvas}>{MOTION_STYLES.map(renderPreview)}</Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
