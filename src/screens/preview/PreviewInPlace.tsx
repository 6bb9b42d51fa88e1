import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from '../../components/AppModal';
import { GuardedPressable } from '../../components/doubleTap/GuardedPressable';
import { DesignPlayer } from '../../components/liveCanvas/DesignPlayer';
import { hasMovement } from '../../composition/animatePoints';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import type { Design } from '../../document/types';
import { useHiddenStatusBar } from '../../hooks/useHiddenStatusBar';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { getBetterTextColor, type TextColor } from '../../legibility/contrast';
import { createThemedStyles, useTheme } from '../../theme/theme';
import type { Rect, Size } from '../../utils/geometry';
import { AlignmentPicker } from './AlignmentPicker';
import { ContrastCard } from './ContrastCard';
import { PreviewControls } from './PreviewControls';
import { getFreeRect, isLandscape } from './previewLayout';
import { SCENES, type SceneKey } from './scenes/registry';
import type { TextAlignment } from './scenes/sceneProps';
import { TEXT_COLOR_OPTIONS } from './textColorOptions';
import { useLoopContrast } from './useLoopContrast';

interface PreviewInPlaceProps {
  design: Design;
  /** The playhead as a fraction of the loop. */
  initialPhase: number;
  onClose: () => void;
}

function PreviewContent({
  design,
  initialPhase,
  onClose,
  windowSize,
}: PreviewInPlaceProps & { windowSize: Size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAnimated = hasMovement(design.motion);
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(isAnimated && !isMotionReduced);
  const [hasControls, setHasControls] = useState(true);
  const [sceneKey, setSceneKey] = useState<SceneKey>('plain');
  const [chosenColor, setChosenColor] = useState<TextColor | null>(null);
  const [chosenAlignment, setChosenAlignment] = useState<TextAlignment | null>(
    null,
  );
  const [textRects, setTextRects] = useState<Record<string, Rect>>({});

  const { getArtworkRect, Overlay, defaultAlignment } = SCENES[sceneKey];
  const alignment = chosenAlignment ?? defaultAlignment;
  const { x, y, ...artworkSize } = getArtworkRect({
    windowSize,
    freeRect: getFreeRect(windowSize, insets),
    designAspect: ASPECT_RATIO_VALUES[design.aspectRatio],
  });
  const layoutKey = `${sceneKey}:${alignment}:${artworkSize.width}x${artworkSize.height}`;
  const textRect = textRects[layoutKey];
  const contrastQuery = useLoopContrast(
    design,
    textRect ? { artworkSize, textRect } : null,
  );
  const betterColor =
    contrastQuery.data && getBetterTextColor(contrastQuery.data);
  const textColor = chosenColor ?? betterColor ?? 'white';
  const { role, inverseRole } = TEXT_COLOR_OPTIONS[textColor];

  return (
    <>
      <GuardedPressable
        role="button"
        aria-label={hasControls ? 'Hide controls' : 'Show controls'}
        onPress={() => setHasControls(!hasControls)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.artwork, { left: x, top: y }, artworkSize]}>
        <DesignPlayer
          design={design}
          size={artworkSize}
          isPlaying={isPlaying}
          initialPhase={initialPhase}
        />
        {Overlay && (
          <View key={layoutKey} style={StyleSheet.absoluteFill}>
            <Overlay
              size={artworkSize}
              alignment={alignment}
              color={colors[role]}
              inverseColor={colors[inverseRole]}
              onTextLayout={rect =>
                setTextRects(rects => ({ ...rects, [layoutKey]: rect }))
              }
            />
          </View>
        )}
      </View>
      {hasControls && (
        <PreviewControls
          isLandscape={isLandscape(windowSize)}
          sceneKey={sceneKey}
          onSceneChange={key => {
            setSceneKey(key);
            setChosenColor(null);
          }}
          isPlaying={isAnimated ? isPlaying : null}
          onPlayingChange={setIsPlaying}
          alignmentPicker={
            Overlay && (
              <AlignmentPicker
                value={alignment}
                isVertical={isLandscape(windowSize)}
                onChange={setChosenAlignment}
              />
            )
          }
          contrastCard={
            Overlay && (
              <ContrastCard
                query={contrastQuery}
                isAnimated={isAnimated}
                textColor={textColor}
                onTextColorChange={setChosenColor}
              />
            )
          }
          onClose={onClose}
        />
      )}
    </>
  );
}

/** Shows `design` full screen, plain or behind sample text. The overlays are views, never part of a render. */
export function PreviewInPlace({
  design,
  initialPhase,
  onClose,
}: PreviewInPlaceProps) {
  const styles = useStyles();
  const [windowSize, handleLayout] = useLayoutSize();
  useHiddenStatusBar();
  // Contrast is defined only against an opaque background.
  const opaqueDesign = useMemo(
    () => ({ ...design, backgroundColor: { ...design.backgroundColor, a: 1 } }),
    [design],
  );

  return (
    <AppModal label="Preview in place" onClose={onClose}>
      <View onLayout={handleLayout} style={styles.window}>
        {windowSize && (
          <PreviewContent
            design={opaqueDesign}
            initialPhase={initialPhase}
            onClose={onClose}
            windowSize={windowSize}
          />
        )}
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  artwork: { position: 'absolute', pointerEvents: 'none' },
}));
