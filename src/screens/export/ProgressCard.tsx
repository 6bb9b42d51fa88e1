import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import {
  isRunning,
  type ExportJob,
  type RunningStatus,
} from '../../export/exportJob';
import { formatTimeLeft } from '../../export/labels';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const STATE_TITLES = { rendering: 'Rendering', encoding: 'Encoding' };

function describeStep({ plan, state, progress }: RunningStatus): string {
  if (plan.format !== 'mp4') {
    return state === 'rendering'
      ? 'Drawing the picture'
      : 'Compressing the file';
  }
  const frameNumber = Math.max(1, Math.round(progress * plan.frameCount));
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

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText aria-live="polite" variant="heading">
          {isInForeground ? STATE_TITLES[status.state] : 'Paused'}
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
