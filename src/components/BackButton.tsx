import { useNavigation } from '@react-navigation/native';
import type { ColorRole } from '../theme/colors';
import { IconButton } from './IconButton';

export function BackButton({ color }: { color?: ColorRole }) {
  const navigation = useNavigation();

  const goBack = () => {
    // The first tap of a double tap moves the focus, so the second does nothing.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      color={color}
      onPress={goBack}
    />
  );
}
