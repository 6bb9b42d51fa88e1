import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import bannerImage from '../../assets/banners/settings.webp';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PageBackground } from '../../components/PageBackground';
import { PressableScale } from '../../components/PressableScale';
import { SectionHeader } from '../../components/SectionHeader';
import { Toggle } from '../../components/Toggle';
import { GRID_GUTTER, useCardGrid } from '../../components/useCardGrid';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSettings } from '../../providers/settingsContext';
import { SPACING } from '../../theme/tokens';
import { useUpdateSettings } from '../useUpdateSettings';
import { ExportDefaultsCard } from './ExportDefaultsCard';

const ABOUT_SUMMARY = `Version ${version}, privacy and licences`;

function HapticsCard() {
  const isOn = useSettings(settings => settings.haptics);
  const updateSettings = useUpdateSettings();
  const playFeedback = useHaptics();
  const setHaptics = (haptics: boolean) => {
    updateSettings({ haptics });
    playFeedback('add');
  };
  return (
    <Card style={styles.row}>
      <View style={styles.text}>
        <SectionHeader icon="pulse" title="Haptics" />
        <AppText color="textMuted">
          A light tap as you grab, add and reorder, and when an export finishes.
        </AppText>
      </View>
      <Toggle label="Haptics" isOn={isOn} onChange={setHaptics} />
    </Card>
  );
}

function AboutCard() {
  const navigation = useNavigation();
  return (
    <PressableScale
      aria-label={`About, ${ABOUT_SUMMARY}`}
      onPress={() => navigation.navigate('About')}
    >
      <Card style={styles.row}>
        <View style={styles.text}>
          <SectionHeader icon="information-circle" title="About" />
          <AppText color="textMuted">{ABOUT_SUMMARY}</AppText>
        </View>
        <Icon name="chevron-forward" color="textMuted" />
      </Card>
    </PressableScale>
  );
}

export function SettingsScreen() {
  const { contentPadding } = useCardGrid();
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.wideColumn];
  return (
    <PageBackground>
      <ScrollView contentContainerStyle={contentPadding}>
        <View style={[styles.stack, styles.page]}>
          <Banner
            title="Settings"
            subtitle="Set up your studio"
            image={bannerImage}
          />
          <View style={[styles.stack, isWide && styles.wideColumns]}>
            <View style={columnStyle}>
              <ExportDefaultsCard />
            </View>
            <View style={columnStyle}>
              <HapticsCard />
              <AboutCard />
            </View>
          </View>
        </View>
      </ScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: GRID_GUTTER / 2 },
  stack: { gap: GRID_GUTTER },
  wideColumns: { flexDirection: 'row' },
  wideColumn: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.sm },
});
