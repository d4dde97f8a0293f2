import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';

import styles from './shell.module.css';

interface RouteDialogProps extends PropsWithChildren {
  label: string;
  size: 'small' | 'medium' | 'large';
  isHidden: boolean;
  onEscape(): void;
}

/** A screen over the workspace. Not a `<dialog>`, whose top layer would cover the toasts. */
export function RouteDialog({ label, size, isHidden, onEscape, children }: RouteDialogProps) {
  const dialogRef = useRef<HTMLDivElement>(null);
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // The body has the focus after the focused control, such as a suggestion, was removed.
    const isOwnEvent =
      event.target === document.body || dialogRef.current?.contains(event.target as Node);
    if (event.key !== 'Escape' || !isOwnEvent) return;
    // The default action would close the confirmation that `onEscape` may open.
    event.preventDefault();
    onEscape();
  });

  useEffect(() => {
    const dialog = dialogRef.current;
    if (!dialog || isHidden) return;
    if (!dialog.contains(document.activeElement)) dialog.focus();
    // A native listener, because text inputs stop React's key events.
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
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
        data-size={size}
      >
        {children}
      </div>
    </div>
  );
}
