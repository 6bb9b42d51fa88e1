import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { getAdjustableProps } from '../../../components/adjustableProps';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import type { EffectLayer } from '../../../document/types';
import {
  canAddLayer,
  deleteLayer,
  duplicateLayer,
  moveLayer,
} from '../../../edits/effectLayers';
import { EFFECTS } from '../../../effects/registry';
import { useHaptics } from '../../../hooks/useHaptics';
import { createThemedStyles } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { createId } from '../../../utils/id';
import { useEditor, useEditorState } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import {
  getShortLabel,
  getSummaryParts,
  summarizeLayer,
} from './layerParameters';
import { VisibilityButton } from './VisibilityButton';

/** The drag handle, which screen readers and arrow keys also move up and down. */
function ReorderHandle({ layer }: { layer: EffectLayer }) {
  const styles = useStyles();
  const { applyEdit } = useEditor();
  const layerCount = useEditorState(state => state.project.effects.length);
  const index = useEditorState(state =>
    state.project.effects.findIndex(({ id }) => id === layer.id),
  );
  const { label, icon } = EFFECTS[layer.type];

  return (
    <Sortable.Handle>
      <View
        {...getAdjustableProps({
          label: `Reorder ${label}`,
          value: index,
          valueText: `${layerCount - index} of ${layerCount} from the top`,
          range: { min: 0, max: layerCount - 1 },
          step: 1,
          onAdjust: targetIndex =>
            applyEdit('Move layer', project =>
              moveLayer(project, layer.id, targetIndex),
            ),
        })}
        style={styles.handle}
      >
        <Icon name="reorder-two" size={18} color="textMuted" />
        <IconBadge icon={icon} />
      </View>
    </Sortable.Handle>
  );
}

interface LayerRowProps {
  layer: EffectLayer;
  isSelected: boolean;
}

export function LayerRow({ layer, isSelected }: LayerRowProps) {
  const styles = useStyles();
  const { applyEdit, selectEffectsPage } = useEditor();
  const playHaptic = useHaptics();
  const canDuplicate = useEditorState(state => canAddLayer(state.project));
  const { label } = EFFECTS[layer.type];
  const { isNarrow } = usePanelShape();
  const title = isNarrow ? getShortLabel(layer) : label;
  const summary = summarizeLayer(layer);

  const handleDuplicate = () => {
    const copyId = createId();
    applyEdit(`Duplicate ${label}`, project =>
      duplicateLayer(project, layer.id, copyId),
    );
    selectEffectsPage('list', copyId);
    playHaptic('add');
  };

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <ReorderHandle layer={layer} />
      <PressableScale
        aria-label={`Adjust ${title}, ${summary}`}
        onPress={() => selectEffectsPage('settings', layer.id)}
        style={styles.title}
      >
        <AppText
          variant="strong"
          color={layer.visible ? 'text' : 'textMuted'}
          numberOfLines={1}
          isCompact
        >
          {title}
        </AppText>
        <View style={styles.summary}>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            isCompact
            style={styles.summaryText}
          >
            {isNarrow ? getSummaryParts(layer)[0] : summary}
          </AppText>
          <Icon name="chevron-forward" size={11} color="textMuted" />
        </View>
      </PressableScale>
      <VisibilityButton layer={layer} />
      <IconButton
        icon="copy-outline"
        label={`Duplicate ${label}`}
        color="textMuted"
        disabled={!canDuplicate}
        onPress={handleDuplicate}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${label}`}
        color="textMuted"
        onPress={() =>
          applyEdit(`Delete ${label}`, project =>
            deleteLayer(project, layer.id),
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  row: { ...surfaces.control, flexDirection: 'row', alignItems: 'center' },
  selectedRow: surfaces.selectedControl,
  handle: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The chevron may use the blank margin of the button beside it.
  summaryText: { flexShrink: 0, maxWidth: '100%' },
}));
