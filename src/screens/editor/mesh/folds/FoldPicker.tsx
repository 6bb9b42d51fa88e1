import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { DesignImage } from '../../../../components/DesignImage';
import { Icon } from '../../../../components/Icon';
import { PressableScale } from '../../../../components/PressableScale';
import { getPixelSize } from '../../../../document/aspectRatio';
import type { Project } from '../../../../document/types';
import { addCurve } from '../../../../edits/foldPlacement/addCurve';
import { addHorizon } from '../../../../edits/foldPlacement/addHorizon';
import { addRing } from '../../../../edits/foldPlacement/addRing';
import { canAddFold } from '../../../../edits/folds';
import { createThemedStyles } from '../../../../theme/theme';
import { RADIUS, SPACING } from '../../../../theme/tokens';
import { useEditor, useEditorState } from '../../editorContext';
import { useFoldActions } from './useFoldActions';

const PICTURE_LONG_EDGE_PX = 400;
const PLACED_FOLDS = [
  { label: 'Curve', actionLabel: 'Add curve', addFold: addCurve },
  { label: 'Ring', actionLabel: 'Add ring', addFold: addRing },
  { label: 'Horizon', actionLabel: 'Add horizon', addFold: addHorizon },
];

interface TileProps {
  label: string;
  /** Read by screen readers. */
  actionLabel: string;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ label, actionLabel, onPress, children }: TileProps) {
  const styles = useStyles();
  const canAdd = useEditorState(state => canAddFold(state.project));
  return (
    <PressableScale
      aria-label={actionLabel}
      disabled={!canAdd}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.frame}>{children}</View>
      <AppText
        variant="strong"
        numberOfLines={1}
        isCompact
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

interface FoldPictureProps {
  project: Project;
  addFold: (project: Project, foldId: string) => Project;
}

const FoldPicture = memo(function FoldPicture({
  project,
  addFold,
}: FoldPictureProps) {
  return (
    <DesignImage
      design={addFold(project, 'candidate')}
      pixelSize={getPixelSize(project.aspectRatio, PICTURE_LONG_EDGE_PX)}
      style={useStyles().picture}
    />
  );
});

/** Shows each kind of fold on the current design, as a tap would add it. */
export function FoldPicker() {
  const styles = useStyles();
  const { setDrawingFold } = useEditor();
  const { addAndSelectFold } = useFoldActions();
  const project = useDeferredValue(useEditorState(state => state.project));
  const isDrawing = useEditorState(state => state.isDrawingFold);

  return (
    <View style={styles.tiles}>
      {PLACED_FOLDS.map(({ addFold, ...labels }) => (
        <Tile
          key={labels.label}
          {...labels}
          onPress={() => addAndSelectFold(labels.actionLabel, addFold)}
        >
          <FoldPicture project={project} addFold={addFold} />
        </Tile>
      ))}
      <Tile
        label={isDrawing ? 'Cancel' : 'Draw'}
        actionLabel={isDrawing ? 'Cancel drawing' : 'Draw fold'}
        onPress={() => setDrawingFold(!isDrawing)}
      >
        <View style={[styles.drawPicture, isDrawing && styles.selected]}>
          <Icon
            name={isDrawing ? 'close' : 'brush'}
            size={28}
            color="accentText"
          />
        </View>
      </Tile>
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.xs, borderRadius: RADIUS.control },
  frame: { height: 98 },
  picture: { flex: 1, borderRadius: RADIUS.control },
  drawPicture: {
    ...surfaces.control,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: surfaces.selectedControl,
  label: { textAlign: 'center' },
}));
