import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../components/Icon';
import { createBlankProject } from '../../document/blankProject';
import { useOpenNewProject } from '../../navigation/useOpenNewProject';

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
      description: 'Shape a fresh mesh of nine points',
      icon: 'apps',
      onPress: () => openNewProject(createBlankProject()),
    },
    {
      label: 'Preset',
      description: 'Make a finished piece your own',
      icon: 'sparkles',
      onPress: () => navigation.navigate('Home', { screen: 'Presets' }),
    },
    {
      label: 'From image',
      description: 'Borrow the colours of a photo',
      icon: 'image',
      onPress: () => navigation.navigate('ImageImport'),
    },
  ];
}
