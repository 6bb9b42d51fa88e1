import { useNavigation } from '@react-navigation/native';
import { createBlankProject } from '../../document/blankProject';
import type { IconName } from '../../theme/iconName';
import { useOpenNewProject } from '../useOpenNewProject';

interface StartOption {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
}

/** Returns the three ways to start a design. */
export function useStartOptions(): StartOption[] {
  const navigation = useNavigation();
  const openNewProject = useOpenNewProject();
  return [
    {
      label: 'Blank',
      description: 'Shape a fresh mesh',
      icon: 'apps',
      onPress: () => openNewProject(createBlankProject()),
    },
    {
      label: 'Preset',
      description: 'Adapt a finished piece',
      icon: 'sparkles',
      onPress: () => navigation.navigate('Home', { screen: 'Presets' }),
    },
    {
      label: 'From image',
      description: "Borrow a photo's colours",
      icon: 'image',
      onPress: () => navigation.navigate('ImageImport'),
    },
  ];
}
