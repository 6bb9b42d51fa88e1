import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsCovered } from '../providers/coveredContext';

/** While `onBack` is defined, Android's Back calls it instead of leaving the screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  useEffect(() => {
    if (Platform.OS === 'android' && isFocused && !isCovered && onBack) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isFocused, isCovered, onBack]);
}
