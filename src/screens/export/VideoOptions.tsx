import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ExportForm } from '../../export/exportForm';
import { FRAME_RATES, LOOP_COUNTS } from '../../export/formats';
import { SPACING } from '../../theme/tokens';
import { formatSeconds } from '../../utils/format';

const FILE_OPTIONS = [
  { value: 'best', label: 'Best quality' },
  { value: 'web', label: 'Small for web' },
];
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
  loopDurationSec: number;
  onChange: (form: ExportForm) => void;
}

export function VideoOptions({
  form,
  loopDurationSec,
  onChange,
}: VideoOptionsProps) {
  return (
    <>
      <FormField
        label="File"
        hint={
          form.isForWeb
            ? 'Comes with a poster and HTML to copy'
            : 'Keeps grain and fine detail'
        }
      >
        <SegmentedControl
          label="File"
          options={FILE_OPTIONS}
          value={form.isForWeb ? 'web' : 'best'}
          onChange={value => onChange({ ...form, isForWeb: value === 'web' })}
        />
      </FormField>
      <View style={styles.row}>
        <FormField label="Frame rate" style={styles.field}>
          <SegmentedControl
            label="Frame rate"
            options={FRAME_RATE_OPTIONS}
            value={form.fps}
            onChange={fps => onChange({ ...form, fps })}
          />
        </FormField>
        <FormField
          label="Loops"
          hint={formatSeconds(loopDurationSec * form.loopCount)}
          style={styles.field}
        >
          <SegmentedControl
            label="Loops"
            options={LOOP_OPTIONS}
            value={form.loopCount}
            onChange={loopCount => onChange({ ...form, loopCount })}
          />
        </FormField>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1 },
});
