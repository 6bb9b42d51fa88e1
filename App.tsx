import { ToastHost } from './src/components/Toast';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppProviders } from './src/providers/AppProviders';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
      <ToastHost />
    </AppProviders>
  );
}
