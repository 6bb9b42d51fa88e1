import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { IncomingFileHandler } from '../screens/document/IncomingFileHandler';
import { ReadOnlyDocumentScreen } from '../screens/document/ReadOnlyDocumentScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportRecovery } from '../screens/export/ExportRecovery';
import { ImageImportScreen } from '../screens/import/ImageImportScreen';
import type { RootStackParams } from '../screens/routes';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';
import { HomeTabs } from './HomeTabs';
import { renderScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator<RootStackParams>();

/** The stage is charcoal in both themes. */
const STAGE_OPTIONS = { statusBarStyle: 'light' } as const;

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: 'fade_from_bottom',
            statusBarStyle: theme.isDark ? 'light' : 'dark',
          }}
          screenLayout={renderScreenBoundary}
        >
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            options={STAGE_OPTIONS}
          />
          <Stack.Screen name="ImageImport" component={ImageImportScreen} />
          <Stack.Screen
            name="ReadOnlyDocument"
            component={ReadOnlyDocumentScreen}
            options={STAGE_OPTIONS}
          />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </OverlayHost>
      <IncomingFileHandler />
      <ExportRecovery />
    </NavigationContainer>
  );
}
