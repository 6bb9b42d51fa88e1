import { PageBackground } from '../../components/PageBackground';

// SCAFFOLD(presets)
export function PresetsScreen() {
  return <PageBackground>{null}</PageBackground>;
}
