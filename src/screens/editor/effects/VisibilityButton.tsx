import { IconButton } from '../../../components/IconButton';
import type { EffectLayer } from '../../../document/types';
import { toggleLayerVisibility } from '../../../edits/effectLayers';
import { EFFECTS } from '../../../effects/registry';
import { useEditor } from '../editorContext';

export function VisibilityButton({ layer }: { layer: EffectLayer }) {
  const { applyEdit } = useEditor();
  const label = `${layer.visible ? 'Hide' : 'Show'} ${EFFECTS[layer.type].label}`;
  return (
    <IconButton
      icon={layer.visible ? 'eye-outline' : 'eye-off'}
      label={label}
      color={layer.visible ? 'textMuted' : 'accentText'}
      isRepeatable
      onPress={() =>
        applyEdit(label, project => toggleLayerVisibility(project, layer.id))
      }
    />
  );
}
