import { useEffect } from 'react';

const OPTION_SELECTOR = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

function activateOption(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLDivElement) || !target.matches(OPTION_SELECTOR))
    return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** react-native-web handles Space only on buttons, but keyboard users expect it on options too. */
export function useSpaceKeyActivation(): void {
  useEffect(() => {
    document.addEventListener('keydown', activateOption);
    return () => document.removeEventListener('keydown', activateOption);
  }, []);
}
