import { PageBackground } from '../../components/PageBackground';

// SCAFFOLD(gallery)
export function SettingsScreen() {
  return <PageBackground>{null}</PageBackground>;
}
