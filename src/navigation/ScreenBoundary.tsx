import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PageBackground } from '../components/PageBackground';
import { useCardGrid } from '../components/useCardGrid';
import { SPACING } from '../theme/tokens';
import { describeError } from '../utils/errors';

function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  const { contentPadding } = useCardGrid();
  return (
    <PageBackground>
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <EmptyState
          icon="bandage"
          title="Something went wrong"
          message="This screen stopped working. Your saved designs are safe."
          action={
            <View style={styles.actions}>
              {navigation.canGoBack() && (
                <Button
                  label="Go back"
                  icon="chevron-back"
                  onPress={() => navigation.goBack()}
                />
              )}
              <Button
                label="Try again"
                icon="refresh"
                variant="primary"
                onPress={() => resetErrorBoundary()}
              />
            </View>
          }
        />
        <AppText
          selectable
          variant="caption"
          color="textMuted"
          numberOfLines={4}
          style={styles.cause}
        >
          {describeError(error)}
        </AppText>
      </ScrollView>
    </PageBackground>
  );
}

/** A navigator's `screenLayout`: confines a rendering error to its own screen. */
export function renderScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  cause: { paddingHorizontal: SPACING.xl, textAlign: 'center' },
});
