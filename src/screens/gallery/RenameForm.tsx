import { View } from 'react-native';
import { Button } from '../../components/Button';
import { buttonPairStyles } from '../../components/buttonPairStyles';
import { TextField } from '../../components/TextField';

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
      <View style={buttonPairStyles.row}>
        <Button
          label="Cancel"
          onPress={onCancel}
          style={buttonPairStyles.button}
        />
        <Button
          label="Save"
          variant="primary"
          disabled={isBlank}
          isBusy={isBusy}
          onPress={saveName}
          style={buttonPairStyles.button}
        />
      </View>
    </>
  );
}
