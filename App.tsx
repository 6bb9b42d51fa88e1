import { RootNavigator } from './src/navigation/RootNavigator';
import { AppProviders } from './src/providers/AppProviders';
import { DraftRecovery } from './src/screens/editor/saving/DraftRecovery';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <DraftRecovery>
        <RootNavigator />
      </DraftRecovery>
    </AppProviders>
  );
}
