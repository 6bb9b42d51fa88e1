import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getLongEdges, MAX_LONG_EDGE } from '../../export/formats';
import { useSettings } from '../../providers/settingsContext';
import { FORMAT_OPTIONS } from '../export/formatOptions';
import { useUpdateSettings } from '../useUpdateSettings';

export function ExportDefaultsCard() {
  const format = useSettings(settings => settings.defaultFormat);
  const longEdge = useSettings(settings => settings.defaultLongEdge);
  const updateSettings = useUpdateSettings();

  return (
    <Card>
      <SectionHeader icon="share" title="Export defaults" />
      <FormField label="Format">
        <SegmentedControl
          label="Default format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={defaultFormat => updateSettings({ defaultFormat })}
        />
      </FormField>
      <FormField label="Resolution" hint="Long edge, in pixels">
        <SegmentedControl
          label="Default resolution"
          options={getLongEdges(format).map(value => ({
            value,
            label: String(value),
          }))}
          value={Math.min(longEdge, MAX_LONG_EDGE[format])}
          onChange={defaultLongEdge => updateSettings({ defaultLongEdge })}
        />
      </FormField>
    </Card>
  );
}
