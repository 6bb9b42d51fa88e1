import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/tokens';

interface RenameFormProps {
  name: string;
  isBusy: boolean;
  onChange: (name: string) => void;
  onSave: (name: string) => void;
  onCancel: () => void;
}

export function RenameForm({
  name,
  isBusy,
  onChange,
  onSave,
  onCancel,
}: RenameFormProps) {
  const isBlank = name.trim() === '';
  const saveName = () => {
    if (!isBlank) {
      onSave(name.trim());
    }
  };

  return (
    <>
      <TextField
        label="Name"
        value={name}
        onChangeText={onChange}
        onSubmitEditing={saveName}
        errorMessage={isBlank ? 'Enter a name.' : undefined}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <View style={styles.actions}>
        <Button label="Cancel" onPress={onCancel} style={styles.action} />
        <Button
          label="Save"
          variant="primary"
          disabled={isBlank}
          isBusy={isBusy}
          onPress={saveName}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
