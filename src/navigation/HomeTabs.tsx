import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { FloatingBar, type FloatingBarItem } from '../components/FloatingBar';
import { useRenderThreadPreparation } from '../hooks/useRenderThreadPreparation';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { PresetsScreen } from '../screens/presets/PresetsScreen';
import type { HomeTabParams } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SPACING } from '../theme/tokens';
import { renderScreenBoundary } from './ScreenBoundary';

const Tabs = createBottomTabNavigator<HomeTabParams>();

const TAB_ITEMS: FloatingBarItem<keyof HomeTabParams>[] = [
  { key: 'Gallery', label: 'Gallery', icon: 'images' },
  { key: 'Presets', label: 'Presets', icon: 'sparkles' },
  { key: 'Settings', label: 'Settings', icon: 'settings' },
];

function renderTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectTab = (name: keyof HomeTabParams) => {
    const target = state.routes.find(route => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View
      style={[
        styles.barContainer,
        { bottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <FloatingBar
        items={TAB_ITEMS}
        activeKey={state.routeNames[state.index] ?? null}
        onSelect={selectTab}
        style={styles.bar}
      />
    </View>
  );
}

export function HomeTabs() {
  useRenderThreadPreparation();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
    >
      <Tabs.Screen name="Gallery" component={GalleryScreen} />
      <Tabs.Screen name="Presets" component={PresetsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  barContainer: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: '100%', maxWidth: 420 },
});
