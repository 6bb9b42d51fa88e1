import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../theme/tokens';

interface CloseConfirmationProps {
  onContinue: () => void;
  onClose: () => void;
}

/** Replaces the sheet's footer when the user asks to close during an export. */
export function CloseConfirmation({
  onContinue,
  onClose,
}: CloseConfirmationProps) {
  return (
    <>
      <Notice tone="warning" message="Closing stops this export" />
      <ButtonPair>
        <Button
          label="Stop and close"
          variant="danger"
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label="Keep rendering"
          variant="primary"
          onPress={onContinue}
          style={styles.button}
        />
      </ButtonPair>
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.xs } });
