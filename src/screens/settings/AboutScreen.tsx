import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../../package.json';
import bannerImage from '../../assets/banners/gallery.webp';
import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PageBackground } from '../../components/PageBackground';
import { PressableScale } from '../../components/PressableScale';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { GRID_GUTTER } from '../../components/useCardGrid';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

const MAX_CONTENT_WIDTH = 640;

type License = (typeof licenses)[number];

function AboutHeader() {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Banner
        title="Huefold"
        subtitle={`Version ${version}`}
        image={bannerImage}
      />
      <Card>
        <SectionHeader
          icon="shield-checkmark"
          title="Huefold collects no data"
        />
        <AppText color="textMuted">
          There is no account, no advertising and no analytics. Your designs and
          photos stay on this device until you share them, and everything works
          offline.
        </AppText>
      </Card>
      <SectionHeader
        icon="library"
        title="Licences"
        caption={`${licenses.length} fonts and libraries`}
        style={styles.licensesTitle}
      />
    </View>
  );
}

export function AboutScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  return (
    <PageBackground>
      <ScreenHeader title="About" />
      <FlashList
        data={licenses}
        keyExtractor={license => license.name}
        renderItem={({ item }) => (
          <PressableScale
            aria-label={`${item.name}, ${item.identifier}`}
            onPress={() => setOpenLicense(item)}
            style={styles.row}
          >
            <AppText variant="label" style={styles.name}>
              {item.name}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              style={styles.identifier}
            >
              {item.identifier}
            </AppText>
            <Icon name="chevron-forward" size={16} color="textMuted" />
          </PressableScale>
        )}
        ListHeaderComponent={AboutHeader}
        contentContainerStyle={{
          paddingHorizontal: Math.max(
            SPACING.md,
            (pageWidth - MAX_CONTENT_WIDTH) / 2,
          ),
          paddingBottom: insets.bottom + SPACING.md,
        }}
      />
      {openLicense && (
        <Sheet
          title={openLicense.name}
          panelWidth={MAX_CONTENT_WIDTH}
          onClose={() => setOpenLicense(null)}
        >
          <AppText selectable>{openLicense.text}</AppText>
        </Sheet>
      )}
    </PageBackground>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: GRID_GUTTER },
  licensesTitle: { paddingVertical: SPACING.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  name: { flex: 1 },
  identifier: { maxWidth: '40%', textAlign: 'right' },
}));
