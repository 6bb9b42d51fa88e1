import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { parseEdge, type SizeText } from '../../export/customSize';
import type { ExportFormat } from '../../export/formats';

const EDGES = [
  { key: 'width', label: 'Width' },
  { key: 'height', label: 'Height' },
] as const;

interface CustomSizeFieldsProps {
  format: ExportFormat;
  value: SizeText;
  onChange: (value: SizeText) => void;
}

export function CustomSizeFields({
  format,
  value,
  onChange,
}: CustomSizeFieldsProps) {
  return (
    <View style={styles.row}>
      {EDGES.map(({ key, label }) => (
        <TextField
          key={key}
          label={label}
          value={value[key]}
          onChangeText={text => onChange({ ...value, [key]: text })}
          errorMessage={parseEdge(value[key], format).errorMessage}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          accessory={
            <AppText aria-hidden color="textMuted" style={styles.unit}>
              px
            </AppText>
          }
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  field: { flex: 1 },
  unit: { paddingRight: 12 },
});
