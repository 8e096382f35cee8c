import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Turns iOS's back swipe off while a drag from the screen's edge means something else. */
export function useBackSwipe(isEnabled) {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: isEnabled });
  }, [navigation, isEnabled]);
}
