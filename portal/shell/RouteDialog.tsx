import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';

import styles from './shell.module.css';

interface RouteDialogProps extends PropsWithChildren {
  label: string;
  isCompact: boolean;
  isHidden: boolean;
  onEscape(): void;
}

/** A screen over the workspace. Not a `<dialog>`, whose top layer would cover the toasts. */
export function RouteDialog({ label, isCompact, isHidden, onEscape, children }: RouteDialogProps) {
  const dialogRef = useRef<HTMLDivElement>(null);
  const handleKeyDown = useEffectEvent(({ key }: KeyboardEvent) => key === 'Escape' && onEscape());

  useEffect(() => {
    const dialog = dialogRef.current;
    if (!dialog || isHidden) return;
    if (!dialog.contains(document.activeElement)) dialog.focus();
    // A native listener, because text inputs stop React's key events.
    dialog.addEventListener('keydown', handleKeyDown);
    return () => dialog.removeEventListener('keydown', handleKeyDown);
  }, [isHidden]);

  return (
    <div className={styles.scrim} hidden={isHidden}>
      <div
        ref={dialogRef}
        role="dialog"
        aria-modal
        aria-label={label}
        tabIndex={-1}
        className={styles.dialog}
        data-compact={isCompact}
      >
        {children}
      </div>
    </div>
  );
}
