import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../providers/servicesContext';
import { useTheme } from '../theme/theme';

/** The page gradient. Content is inset at the top and sides, and scrolls under the bottom. */
export function PageBackground({ children }: { children: ReactNode }) {
  const { LinearGradient } = useServices().views;
  const { colors } = useTheme();
  return (
    <View style={styles.fill}>
      <LinearGradient
        colors={[colors.pageTop, colors.pageBottom]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
