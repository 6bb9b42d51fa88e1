import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/services/services';
import { runWithStorageReserve } from '../src/storage/storageReserve';
import { acquireAppLock } from './appLock';
import { preventClickAfterLongPress } from './longPressClick';
import { OtherTabScreen } from './OtherTabScreen';
import './page.css';
import { createBrowserServices } from './services/browserServices';

/**
 * Loads what would otherwise be fetched at first use, so an app on screen needs
 * no network. The Gallery reports a database that fails to open.
 */
async function preloadResources({ files, projects }: Services): Promise<void> {
  await Promise.allSettled([
    // SQLite's pool creates a probe file on opening, which needs quota.
    runWithStorageReserve(files, projects.list),
    ...[...document.fonts].map(font => font.load()),
  ]);
}

/** `prepareServices` runs once the services exist, before the app's first render. */
export async function mountApp(
  prepareServices?: (services: Services) => unknown,
): Promise<void> {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  const root = createRoot(container);
  await acquireAppLock(() => root.render(<OtherTabScreen />));

  const services = createBrowserServices();
  await preloadResources(services);
  await prepareServices?.(services);
  preventClickAfterLongPress();
  root.render(<App services={services} />);
}
