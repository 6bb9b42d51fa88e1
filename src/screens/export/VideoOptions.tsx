import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ExportForm } from '../../export/exportForm';
import { FRAME_RATES, LOOP_COUNTS } from '../../export/formats';
import { SPACING } from '../../theme/tokens';

const FRAME_RATE_OPTIONS = FRAME_RATES.map(value => ({
  value,
  label: `${value} fps`,
}));
const LOOP_OPTIONS = LOOP_COUNTS.map(value => ({
  value,
  label: String(value),
}));

interface VideoOptionsProps {
  form: ExportForm;
  onChange: (form: ExportForm) => void;
}

export function VideoOptions({ form, onChange }: VideoOptionsProps) {
  return (
    <View style={styles.row}>
      <FormField label="Frame rate" style={styles.field}>
        <SegmentedControl
          label="Frame rate"
          options={FRAME_RATE_OPTIONS}
          value={form.fps}
          onChange={fps => onChange({ ...form, fps })}
        />
      </FormField>
      <FormField label="Loops" style={styles.field}>
        <SegmentedControl
          label="Loops"
          options={LOOP_OPTIONS}
          value={form.loopCount}
          onChange={loopCount => onChange({ ...form, loopCount })}
        />
      </FormField>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1 },
});
