import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DesignImage } from '../../../components/DesignImage';
import { PressableScale } from '../../../components/PressableScale';
import {
  ASPECT_RATIO_VALUES,
  getPixelSize,
} from '../../../document/aspectRatio';
import type { Design } from '../../../document/types';
import { setAspectRatio } from '../../../edits/canvas';
import { updateFrame } from '../../../edits/frame';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { createThemedStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { fitAspectInside } from '../../../utils/geometry';
import { useEditor, useEditorState } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import { FIT_OPTIONS, FITS, getFitExampleRatio } from './fitOptions';

const PICTURE_LONG_EDGE_PX = 280;
const PICTURE_HEIGHT = { compact: 60, tall: 96 };

/** Shows the whole canvas, since a cropped picture would hide what a fit crops. */
function FitPicture({ design }: { design: Design }) {
  const styles = useStyles();
  const { isTall } = usePanelShape();
  const [bounds, handleLayout] = useLayoutSize();
  const height = isTall ? PICTURE_HEIGHT.tall : PICTURE_HEIGHT.compact;

  return (
    <View onLayout={handleLayout} style={[styles.pictureBounds, { height }]}>
      {bounds && (
        <DesignImage
          design={design}
          pixelSize={getPixelSize(design.aspectRatio, PICTURE_LONG_EDGE_PX)}
          style={[
            styles.picture,
            fitAspectInside(ASPECT_RATIO_VALUES[design.aspectRatio], bounds),
          ]}
        />
      )}
    </View>
  );
}

/** Shows the design under each fit, in a shape other than its composition's. */
export function FitPicker() {
  const styles = useStyles();
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const { isTall } = usePanelShape();
  const example = setAspectRatio(project, getFitExampleRatio(project));
  const caption = example === project ? 'In this shape' : 'In other shapes';

  return (
    <View style={isTall ? styles.column : styles.row}>
      <AppText
        aria-hidden
        variant="captionStrong"
        color="textMuted"
        isCompact
        style={!isTall && styles.sideCaption}
      >
        {caption}
      </AppText>
      <View role="radiogroup" aria-label={caption} style={styles.options}>
        {FITS.map(fit => {
          const { label, description } = FIT_OPTIONS[fit];
          const isSelected = fit === project.frame.fit;
          return (
            <PressableScale
              key={fit}
              role="radio"
              aria-label={label}
              accessibilityHint={description}
              aria-checked={isSelected}
              onPress={() =>
                applyEdit(label, current => updateFrame(current, { fit }))
              }
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <FitPicture design={updateFrame(example, { fit })} />
              <AppText
                variant="captionStrong"
                color={isSelected ? 'accentText' : 'text'}
                isCompact
                style={styles.label}
              >
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  sideCaption: { width: 56, textAlign: 'center' },
  options: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 5 },
  option: { ...surfaces.control, flex: 1, gap: 2, padding: SPACING.xs },
  selectedOption: surfaces.selectedControl,
  pictureBounds: { alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', borderRadius: RADIUS.badge },
  label: { textAlign: 'center' },
}));
