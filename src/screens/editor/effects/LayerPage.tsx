import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TabList } from '../../../components/TabList';
import type { EffectLayer } from '../../../document/types';
import { hasDefaultSettings, resetLayer } from '../../../edits/effectLayers';
import { EFFECTS } from '../../../effects/registry';
import { SPACING } from '../../../theme/tokens';
import { useEditor } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import { AreaSettings } from './area/AreaSettings';
import { getShortLabel } from './layerParameters';
import { LayerSettings } from './LayerSettings';
import { PanelHeader } from './PanelHeader';
import { VisibilityButton } from './VisibilityButton';

interface LayerPageProps {
  layer: EffectLayer;
  section: 'settings' | 'area';
  onBack?: () => void;
}

export function LayerPage({ layer, section, onBack }: LayerPageProps) {
  const { applyEdit, selectEffectsPage } = useEditor();
  const { label, icon } = EFFECTS[layer.type];
  const tabLabel = usePanelShape().isNarrow ? getShortLabel(layer) : label;
  return (
    <>
      <PanelHeader icon={icon} onBack={onBack}>
        <TabList
          label="Layer sections"
          tabs={[
            { section: 'settings', label: tabLabel, style: styles.effectTab },
            { section: 'area', label: 'Area', style: styles.areaTab },
          ]}
          activeSection={section}
          onSelect={newSection => selectEffectsPage(newSection, layer.id)}
          style={styles.tabs}
        />
        <VisibilityButton layer={layer} />
        <IconButton
          icon="refresh-outline"
          label={`Reset ${label}`}
          color="textMuted"
          disabled={hasDefaultSettings(layer)}
          onPress={() =>
            applyEdit(`Reset ${label}`, project =>
              resetLayer(project, layer.id),
            )
          }
        />
      </PanelHeader>
      {section === 'area' ? (
        <AreaSettings layer={layer} />
      ) : (
        <LayerSettings layer={layer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  effectTab: { flexShrink: 1, paddingHorizontal: SPACING.sm },
  areaTab: { paddingHorizontal: SPACING.sm },
});
