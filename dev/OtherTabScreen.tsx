import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '../src/components/EmptyState';
import { ThemeContext, useSystemTheme } from '../src/theme/theme';
import { LinearGradient } from './services/LinearGradient';

export function OtherTabScreen() {
  const theme = useSystemTheme();
  return (
    <SafeAreaProvider>
      <ThemeContext value={theme}>
        <View role="main" style={styles.page}>
          <LinearGradient
            colors={[theme.colors.pageTop, theme.colors.pageBottom]}
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <ScrollView contentContainerStyle={styles.content}>
            <EmptyState
              icon="browsers"
              title="Huefold is already open"
              message="It runs in one tab at a time, so your edits never overwrite each other. Carry on in the other tab, or close it and Huefold will open here."
            />
          </ScrollView>
        </View>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
