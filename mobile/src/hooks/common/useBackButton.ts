import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back button while `onBack` is given and no other screen is on top. */
export function useBackButton(onBack: (() => void) | undefined) {
  const screen = useContext(NavigationContext);
  const active = onBack !== undefined;
  const handle = useEffectEvent(() => {
    if (screen && !screen.isFocused()) return false;
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [active]);
}
