import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ColorRole } from '../theme/colors';
import type { IconName } from '../theme/iconName';
import { useTheme } from '../theme/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
