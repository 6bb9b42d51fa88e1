import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { hasMovement } from '../../composition/animatePoints';
import { isRunning, type ExportJob } from '../../export/exportJob';
import { resizePlan, type ExportPlan } from '../../export/exportPlan';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatSizeList, listOutputFacts, listPlanFacts } from './exportFacts';
import { ExportPreview } from './ExportPreview';

/** Returns the plans at the sizes that `job` has really given them, and their figures. */
function useStageContent(job: ExportJob, formPlans: ExportPlan[]) {
  const outputs = useStore(job.store, status =>
    status.state === 'done' ? status.outputs : null,
  );
  const runningSize = useStore(job.store, status =>
    isRunning(status) && formPlans.length === 1 ? status.size : null,
  );
  if (outputs) {
    return {
      plans: outputs.map(({ plan, size }) => resizePlan(plan, size)),
      facts: listOutputFacts(outputs),
      isFinished: true,
    };
  }
  const plans = formPlans.map(plan =>
    resizePlan(plan, runningSize ?? plan.request.size),
  );
  return { plans, facts: listPlanFacts(plans), isFinished: false };
}

function isMovingLoop({ format, request }: ExportPlan): boolean {
  return format === 'mp4' && hasMovement(request.design.motion);
}

interface ExportStageProps {
  job: ExportJob;
  /** What the form would export. */
  plans: ExportPlan[];
  style?: StyleProp<ViewStyle>;
}

/** The pictures of the export on the neutral stage, above its key figures. */
export function ExportStage({
  job,
  plans: formPlans,
  style,
}: ExportStageProps) {
  const styles = useStyles();
  const { plans, facts, isFinished } = useStageContent(job, formPlans);

  return (
    <View style={[styles.stage, style]}>
      <View style={[styles.preview, isFinished && styles.finishedPreview]}>
        <ExportPreview
          requests={plans.map(plan => plan.request)}
          isPlaying={isFinished && plans.every(isMovingLoop)}
        />
      </View>
      {plans.length > 1 && (
        <AppText
          variant="caption"
          color="onStageMuted"
          isCompact
          style={styles.sizeList}
        >
          {formatSizeList(plans)}
        </AppText>
      )}
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="readout" color="onStage" isCompact>
              {value}
            </AppText>
            <AppText variant="caption" color="onStageMuted" isCompact>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  stage: { ...surfaces.stage, flexGrow: 1 },
  preview: { flexGrow: 1, minHeight: 110 },
  // Keeps the result's buttons in view in a short window.
  finishedPreview: { minHeight: 64 },
  sizeList: {
    textAlign: 'center',
    marginTop: -SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.barBorder,
  },
  fact: { flexGrow: 1, alignItems: 'center' },
}));
