import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Turns iOS's back swipe off while a drag from the screen's edge means something else. */
export function useBackSwipeLock(isLocked) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isLocked) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isLocked]);
}
