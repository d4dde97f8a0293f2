import { useEffect, useRef, type PropsWithChildren } from 'react';

import styles from './shell.module.css';

interface PaneProps extends PropsWithChildren {
  /** Without it the pane takes the remaining width. */
  width?: number;
  /** A hidden pane keeps its state. */
  isHidden?: boolean;
  /** A narrow pane at the right edge. */
  isPanel?: boolean;
}

function getClassName({ width, isPanel }: PaneProps) {
  if (width) return styles.listPane;
  return isPanel ? styles.panel : styles.pane;
}

export function Pane({ width, isHidden = false, isPanel, children }: PaneProps) {
  const paneRef = useRef<HTMLDivElement>(null);

  // Takes the focus when the element that had it was hidden or removed.
  useEffect(() => {
    const { activeElement, body } = document;
    const hasLostFocus = activeElement === body || activeElement?.closest('[hidden]');
    if (!isHidden && hasLostFocus && navigator.userActivation?.hasBeenActive) {
      paneRef.current?.focus();
    }
  }, [isHidden]);

  return (
    <div
      ref={paneRef}
      tabIndex={-1}
      hidden={isHidden}
      className={getClassName({ width, isPanel })}
      style={{ width }}
    >
      {children}
    </div>
  );
}
