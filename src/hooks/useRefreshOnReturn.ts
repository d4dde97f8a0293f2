import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Calls `refresh` each time the screen regains focus. A screen stays mounted behind other tabs
 * and screens, so its queries would otherwise miss changes made on another device.
 */
export function useRefreshOnReturn(refresh: (() => Promise<unknown>) | undefined): void {
  // `useNavigation` throws outside a navigator, where the crash screen is also drawn.
  const navigation = useContext(NavigationContext);
  const onReturn = useEffectEvent(() => void refresh?.());

  useEffect(() => {
    if (!navigation) return;
    let hasLostFocus = !navigation.isFocused();
    const removeListeners = [
      navigation.addListener('blur', () => (hasLostFocus = true)),
      navigation.addListener('focus', () => hasLostFocus && onReturn()),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [navigation]);
}
