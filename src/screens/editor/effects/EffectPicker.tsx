import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DesignImage } from '../../../components/DesignImage';
import { HintedScrollView } from '../../../components/HintedScrollView';
import { IconBadge } from '../../../components/IconBadge';
import { PressableScale } from '../../../components/PressableScale';
import { getPixelSize } from '../../../document/aspectRatio';
import { addLayer, appendLayer } from '../../../edits/effectLayers';
import {
  EFFECT_TYPES,
  EFFECTS,
  type EffectType,
} from '../../../effects/registry';
import { useHaptics } from '../../../hooks/useHaptics';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createId } from '../../../utils/id';
import { useEditor, useEditorState } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import { PanelHeader } from './PanelHeader';

const PICTURE_LONG_EDGE_PX = 400;

interface EffectPickerProps {
  onAdded: (layerId: string) => void;
  onCancel: () => void;
}

/** Shows each effect on top of the current design. It is also the tab's empty state. */
export function EffectPicker({ onAdded, onCancel }: EffectPickerProps) {
  const { applyEdit } = useEditor();
  const playHaptic = useHaptics();
  const project = useEditorState(state => state.project);
  const { isTall } = usePanelShape();
  const hasLayers = project.effects.length > 0;

  const addEffect = (type: EffectType) => {
    const layerId = createId();
    applyEdit(`Add ${EFFECTS[type].label}`, current =>
      addLayer(current, type, layerId),
    );
    playHaptic('add');
    onAdded(layerId);
  };

  return (
    <>
      <PanelHeader
        title="Add effect"
        icon="layers"
        onBack={hasLayers ? onCancel : undefined}
      >
        {!hasLayers && (
          <AppText variant="caption" color="textMuted" isCompact>
            No effects yet
          </AppText>
        )}
      </PanelHeader>
      <HintedScrollView contentContainerStyle={styles.tiles}>
        {EFFECT_TYPES.map(type => (
          <PressableScale
            key={type}
            aria-label={`Add ${EFFECTS[type].label}`}
            onPress={() => addEffect(type)}
            style={[styles.tile, isTall && styles.largeTile]}
          >
            <DesignImage
              design={appendLayer(project, type, 'candidate')}
              pixelSize={getPixelSize(
                project.aspectRatio,
                PICTURE_LONG_EDGE_PX,
              )}
              style={[styles.picture, isTall && styles.largePicture]}
            />
            <View style={styles.badge}>
              <IconBadge icon={EFFECTS[type].icon} size={22} />
            </View>
            <AppText
              variant={isTall ? 'strong' : 'captionStrong'}
              isCompact
              style={styles.label}
            >
              {EFFECTS[type].label}
            </AppText>
          </PressableScale>
        ))}
      </HintedScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.md - SPACING.xs,
  },
  tile: {
    width: '33.33%',
    gap: 3,
    paddingHorizontal: SPACING.xs,
    paddingBottom: 6,
    borderRadius: RADIUS.control,
  },
  largeTile: { width: '50%', gap: 6, paddingBottom: SPACING.md },
  picture: { height: 52, borderRadius: RADIUS.control },
  largePicture: { height: 140 },
  badge: { position: 'absolute', top: 6, left: SPACING.xs + 6 },
  label: { textAlign: 'center' },
});
