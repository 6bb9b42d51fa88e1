import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { hasMovement } from '../../composition/animatePoints';
import type { ExportPlan } from '../../export/exportPlan';
import type { ExportOutput } from '../../export/runExport';
import { isFrameOpaque } from '../../renderThread/renderContext';
import { createThemedStyles } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../theme/tokens';
import { listExportFacts } from './exportFacts';
import { ExportPreview } from './ExportPreview';

interface ExportStageProps {
  plan: ExportPlan;
  /** Null until the export has finished. */
  output: ExportOutput | null;
  style?: StyleProp<ViewStyle>;
}

/** The output's picture on the neutral stage, above its key figures. */
export function ExportStage({ plan, output, style }: ExportStageProps) {
  const styles = useStyles();
  const { design, size, timeSec } = plan.request;
  const isFinishedLoop = output !== null && plan.format === 'mp4';

  return (
    <View style={[styles.stage, style]}>
      <View style={styles.preview}>
        <ExportPreview
          {...(output?.size ?? size)}
          design={design}
          timeSec={timeSec}
          hasAlpha={!isFrameOpaque(plan.request)}
          isPlaying={isFinishedLoop && hasMovement(design.motion)}
        />
      </View>
      <View style={styles.facts}>
        {listExportFacts(plan, output).map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText
              variant="readout"
              color="onStage"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="onStageMuted"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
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
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.barBorder,
  },
  fact: { flexGrow: 1, alignItems: 'center' },
}));
