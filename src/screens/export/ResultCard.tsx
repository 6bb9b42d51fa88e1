import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { DoneStatus } from '../../export/exportJob';
import { getFileName } from '../../export/fileName';
import { describeStepDown, formatSize } from '../../export/labels';
import { listOutputFiles, type ExportOutput } from '../../export/runExport';
import type { ExportFailure } from '../../export/runExportSet';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { getItem } from '../../utils/getItem';
import { OutputAction } from './OutputAction';

/** In a narrower window the two actions share a row only without their icons. */
const MIN_WIDTH_WITH_ICONS = 390;

function describeFailures(failures: ExportFailure[]): string {
  const names = failures.map(({ plan }) =>
    [formatSize(plan.request.size), plan.appearance].filter(Boolean).join(' '),
  );
  return `Missing: ${names.join(', ')}. ${getItem(failures, 0).error.detail}`;
}

/** A size and its counterpart step down alike, and share one notice. */
function listStepDowns(outputs: ExportOutput[]) {
  const stepDowns = outputs.flatMap(
    ({ plan, size }) =>
      describeStepDown('Exported', plan.request.size, size) ?? [],
  );
  return [...new Map(stepDowns.map(text => [text.detail, text])).values()];
}

interface ResultCardProps {
  status: DoneStatus;
  onRetry: () => void;
  onChangeOptions: () => void;
}

export function ResultCard({
  status: { outputs, failures },
  onRetry,
  onChangeOptions,
}: ResultCardProps) {
  const fileCount = listOutputFiles(outputs).length;
  const { path, poster } = getItem(outputs, 0);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name="checkmark-circle" size={40} color="success" />
        <View role="status" aria-live="polite" style={styles.labels}>
          <AppText variant="heading">
            {fileCount === 1
              ? 'Your file is ready'
              : `Your ${fileCount} files are ready`}
          </AppText>
          <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {getFileName(path)}
          </AppText>
          {fileCount > 1 && (
            <AppText variant="caption" color="textMuted">
              {poster && fileCount === 2
                ? 'and its poster'
                : `and ${fileCount - 1} more`}
            </AppText>
          )}
        </View>
      </View>
      {failures.length > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(failures.length, 'export')} failed`}
          detail={describeFailures(failures)}
          action={
            <Button label="Retry" icon="refresh-outline" onPress={onRetry} />
          }
        />
      )}
      {listStepDowns(outputs).map(stepDown => (
        <Notice key={stepDown.detail} tone="warning" {...stepDown} />
      ))}
      <View style={styles.actions}>
        <OutputAction
          outputs={outputs}
          hasIcon={hasIcons}
          style={styles.action}
        />
        <Button
          label="Export another"
          icon={hasIcons ? 'options-outline' : undefined}
          onPress={onChangeOptions}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
