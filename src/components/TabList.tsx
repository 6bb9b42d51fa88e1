import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';

export interface TabListProps<Section> {
  /** Names the tab list for screen readers. */
  label: string;
  tabs: { section: Section; label: string; style?: StyleProp<ViewStyle> }[];
  activeSection: Section;
  onSelect: (section: Section) => void;
  style: StyleProp<ViewStyle>;
}

/** Underlined headings that switch between the sections of a panel. */
export function TabList<Section extends string>({
  label,
  tabs,
  activeSection,
  onSelect,
  style,
}: TabListProps<Section>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {tabs.map(tab => (
        <PressableScale
          key={tab.section}
          role="tab"
          aria-label={tab.label}
          aria-selected={tab.section === activeSection}
          onPress={() => onSelect(tab.section)}
          style={[styles.tab, tab.style ?? styles.flexibleTab]}
        >
          <AppText
            variant="heading"
            color={tab.section === activeSection ? 'accentText' : 'textMuted'}
            numberOfLines={1}
            isCompact
          >
            {tab.label}
          </AppText>
          {tab.section === activeSection && <View style={styles.indicator} />}
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flexibleTab: { flexGrow: 1, flexShrink: 1 },
  indicator: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: -1,
    height: 3,
    borderRadius: 1.5,
    backgroundColor: colors.accentText,
  },
}));
