import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import type { IconName } from '../theme/iconName';
import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: 'accentText', tint: 'accentTint' },
  success: { icon: 'checkmark-circle', color: 'success', tint: 'successTint' },
  warning: { icon: 'warning', color: 'warning', tint: 'warningTint' },
  error: { icon: 'alert-circle', color: 'danger', tint: 'dangerTint' },
} satisfies Record<
  string,
  { icon: IconName; color: ColorRole; tint: ColorRole }
>;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  detail?: string;
  /** Shown below the text. */
  action?: ReactNode;
}

export function Notice({ tone, message, detail, action }: NoticeProps) {
  const { colors } = useTheme();
  const { icon, color, tint } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <AppText variant="strong" color={color}>
          {message}
        </AppText>
        {detail !== undefined && <AppText>{detail}</AppText>}
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.control,
  },
  body: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginTop: 6 },
});
