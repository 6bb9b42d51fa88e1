import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TabList, type TabListProps } from '../../components/TabList';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

export type SectionTab<Section> = TabListProps<Section>['tabs'][number];

interface SectionTabsProps<Section> extends Omit<
  TabListProps<Section>,
  'style'
> {
  /** Shown after the tabs, and announced when it changes. */
  statusText?: string;
}

/** The row of tabs at the top of a tool's panel. */
export function SectionTabs<Section extends string>({
  statusText,
  ...tabListProps
}: SectionTabsProps<Section>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TabList {...tabListProps} style={styles.tabs} />
      {statusText !== undefined && (
        <AppText
          aria-live="polite"
          variant="captionStrong"
          color="textMuted"
          isCompact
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
  tabs: { flex: 3 },
  status: { flex: 1, textAlign: 'right' },
}));
