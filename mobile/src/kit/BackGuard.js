import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSystemBack } from './useSystemBack';

/** iOS's swipe back cannot ask first. From a stack's first screen it pops the stack around that. */
function allowSwipeBack(navigation, gestureEnabled) {
  for (let level = navigation; level; level = level.getParent())
    level.setOptions({ gestureEnabled });
}

/** A screen stays mounted under the next one, where it must not answer for Back. */
export function BackGuard({ onBack }) {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  useSystemBack(isFocused, onBack);
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'ios') return;
    allowSwipeBack(navigation, false);
    return () => allowSwipeBack(navigation, true);
  }, [isFocused, navigation]);
  return null;
}
