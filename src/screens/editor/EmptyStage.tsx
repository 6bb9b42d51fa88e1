import { ActivityIndicator, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import type { UserFacingError } from '../../utils/errors';
import { TopBarFrame } from './TopBar';

interface EmptyStageProps {
  /** Null while the project is loading. */
  error: UserFacingError | null;
  onRetry: () => void;
}

/** The Editor before it has a project. */
export function EmptyStage({ error, onRetry }: EmptyStageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={styles.stage}>
      <TopBarFrame />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {error ? (
          <Card style={styles.card}>
            <EmptyState
              icon="alert-circle"
              title={error.message}
              message={error.detail}
              action={
                <Button
                  label="Try again"
                  icon="refresh"
                  variant="primary"
                  onPress={onRetry}
                />
              }
            />
          </Card>
        ) : (
          <ActivityIndicator
            aria-label="Opening design"
            color={colors.onStageMuted}
          />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  card: { padding: 0 },
}));
