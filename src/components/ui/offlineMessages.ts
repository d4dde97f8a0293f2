import { createContext, useContext, useLayoutEffect } from 'react';

/** Adds `difference` to the number of offline messages inside the enclosing `Screen`. */
export const OfflineMessageContext = createContext<((difference: number) => void) | null>(null);

/** Hides the screen's general offline banner while a more specific message is shown. */
export function useReplaceOfflineBanner(): void {
  const changeMessageCount = useContext(OfflineMessageContext);
  useLayoutEffect(() => {
    changeMessageCount?.(1);
    return () => changeMessageCount?.(-1);
  }, [changeMessageCount]);
}
