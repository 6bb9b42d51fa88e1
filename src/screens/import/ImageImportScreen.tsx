import { PageBackground } from '../../components/PageBackground';

// SCAFFOLD(color)
export function ImageImportScreen() {
  return <PageBackground>{null}</PageBackground>;
}
