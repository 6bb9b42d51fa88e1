import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { isBlankName } from '../../document/projectName';

interface RenameFormProps {
  name: string;
  isBusy?: boolean;
  hasUnsavedWarning?: boolean;
  onChange: (name: string) => void;
  onSave: (name: string) => void;
  onCancel: () => void;
}

export function RenameForm({
  name,
  isBusy,
  hasUnsavedWarning,
  onChange,
  onSave,
  onCancel,
}: RenameFormProps) {
  const isBlank = isBlankName(name);
  const saveName = () => {
    if (!isBlank) {
      onSave(name.trim());
    }
  };

  return (
    <>
      {hasUnsavedWarning && (
        <Notice tone="warning" message="Save the new name first?" />
      )}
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
      <ButtonPair minButtonWidth={88}>
        <Button label="Cancel" onPress={onCancel} />
        <Button
          label="Save"
          variant="primary"
          disabled={isBlank}
          isBusy={isBusy}
          onPress={saveName}
        />
      </ButtonPair>
    </>
  );
}
