import { useEffect } from 'react';

import { getUnsavedForms } from '@/components/ui';

function preventUnloadIfUnsaved(event: BeforeUnloadEvent) {
  if (getUnsavedForms().length > 0) event.preventDefault();
}

/** Makes the browser ask before a reload or a closed tab discards an unsaved form. */
export function useUnloadGuard(): void {
  useEffect(() => {
    window.addEventListener('beforeunload', preventUnloadIfUnsaved);
    return () => window.removeEventListener('beforeunload', preventUnloadIfUnsaved);
  }, []);
}
