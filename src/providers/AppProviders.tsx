import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/services';
import { createSettingsStore } from '../storage/settingsStore';
import { createThumbnailCache } from '../storage/thumbnails/thumbnailCache';
import {
  CompactFontScaleContext,
  getCompactFontScale,
} from '../theme/compactFontScale';
import { createPaperTheme } from '../theme/libraryThemes';
import { ThemeContext, useSystemTheme } from '../theme/theme';
import { ServicesContext } from './servicesContext';
import { SettingsContext } from './settingsContext';
import { ThumbnailCacheContext } from './thumbnailCacheContext';

function createQueryClient(): QueryClient {
  // Every query is local; the default network mode would pause them offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  const [settingsStore] = useState(() =>
    createSettingsStore(services.keyValueStore),
  );
  const [thumbnailCache] = useState(() => createThumbnailCache(services));
  const theme = useSystemTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const compactFontScale = getCompactFontScale(useWindowDimensions().width);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SettingsContext value={settingsStore}>
            <QueryClientProvider client={queryClient}>
              <ThumbnailCacheContext value={thumbnailCache}>
                <ThemeContext value={theme}>
                  <CompactFontScaleContext value={compactFontScale}>
                    <PaperProvider theme={paperTheme}>{children}</PaperProvider>
                  </CompactFontScaleContext>
                </ThemeContext>
              </ThumbnailCacheContext>
            </QueryClientProvider>
          </SettingsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
