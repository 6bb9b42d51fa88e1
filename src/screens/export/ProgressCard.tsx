import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import {
  isRunning,
  type ExportJob,
  type RunningStatus,
} from '../../export/exportJob';
import { describeStepDown, formatTimeLeft } from '../../export/labels';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { getItem } from '../../utils/getItem';

const STATE_TITLES = { rendering: 'Rendering', encoding: 'Encoding' };

function getTitle({ plans, planIndex, state }: RunningStatus): string {
  return plans.length === 1
    ? STATE_TITLES[state]
    : `Rendering ${planIndex + 1} of ${plans.length}`;
}

function describeStep({
  plans,
  planIndex,
  state,
  fileProgress,
}: RunningStatus): string {
  const plan = getItem(plans, planIndex);
  if (plan.format !== 'mp4') {
    return state === 'rendering'
      ? 'Drawing the picture'
      : 'Compressing the file';
  }
  const frameNumber = Math.max(1, Math.round(fileProgress * plan.frameCount));
  return `Frame ${frameNumber} of ${plan.frameCount}`;
}

export function ProgressCard({ job }: { job: ExportJob }) {
  const styles = useStyles();
  const isInForeground = useIsAppInForeground();
  const status = useStore(job.store);
  if (!isRunning(status)) {
    return null;
  }
  const percent = Math.floor(status.progress * 100);
  const requestedSize = getItem(status.plans, status.planIndex).request.size;
  const stepDown = describeStepDown('Rendering', requestedSize, status.size);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText aria-live="polite" variant="heading">
          {isInForeground ? getTitle(status) : 'Paused'}
        </AppText>
        <AppText aria-hidden variant="readout" color="accentText">
          {percent}%
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Export progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <View style={styles.row}>
        <AppText color="textMuted" style={styles.figures}>
          {describeStep(status)}
        </AppText>
        {status.remainingSec !== null && (
          <AppText color="textMuted" style={styles.figures}>
            {formatTimeLeft(status.remainingSec)}
          </AppText>
        )}
      </View>
      {stepDown && <Notice tone="warning" {...stepDown} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.track },
  fill: {
    height: 8,
    minWidth: 8,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
  figures: { fontVariant: ['tabular-nums'] },
}));
