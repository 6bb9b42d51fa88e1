import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Hides the status bar of the enclosing stack screen while the caller is mounted. */
export function useHiddenStatusBar(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ statusBarHidden: true });
    return () => navigation.setOptions({ statusBarHidden: false });
  }, [navigation]);
}
