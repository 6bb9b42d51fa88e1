import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { createThemedStyles } from '../../theme/theme';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../theme/tokens';

export interface SectionTab<Section> {
  section: Section;
  label: string;
}

interface SectionTabsProps<Section> {
  /** Names the group for screen readers. */
  label: string;
  tabs: SectionTab<Section>[];
  activeSection: Section;
  onSelect: (section: Section) => void;
  /** Shown after the tabs, and announced when it changes. */
  statusText?: string;
}

/** The row of tabs at the top of a tool's panel. */
export function SectionTabs<Section extends string>({
  label,
  tabs,
  activeSection,
  onSelect,
  statusText,
}: SectionTabsProps<Section>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {tabs.map(({ section, label: tabLabel }) => (
          <PressableScale
            key={section}
            role="tab"
            aria-label={tabLabel}
            aria-selected={section === activeSection}
            onPress={() => onSelect(section)}
            style={styles.tab}
          >
            <AppText
              variant="heading"
              color={section === activeSection ? 'accentText' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {tabLabel}
            </AppText>
            {section === activeSection && <View style={styles.indicator} />}
          </PressableScale>
        ))}
      </View>
      {statusText !== undefined && (
        <AppText
          aria-live="polite"
          variant="captionStrong"
          color="textMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.status}
        >
          {statusText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flex: 3, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: -1,
    height: 3,
    borderRadius: 1.5,
    backgroundColor: colors.accentText,
  },
  status: { flex: 1, textAlign: 'right' },
}));
