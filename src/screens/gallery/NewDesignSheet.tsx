import { StyleSheet, View } from 'react-native';
import { MenuItem } from '../../components/MenuItem';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../theme/tokens';
import { useStartOptions } from './useStartOptions';

export function NewDesignSheet({ onClose }: { onClose: () => void }) {
  const options = useStartOptions();
  return (
    <Sheet title="New design" onClose={onClose}>
      <View style={styles.options}>
        {options.map(option => (
          <MenuItem
            key={option.label}
            {...option}
            onPress={() => {
              onClose();
              option.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
