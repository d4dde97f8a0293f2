import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import styles from './display.module.css';

const MIN_WIDTH = 960;
const MIN_HEIGHT = 540;

/** Enlarges its content to fill the screen: twice on a Full HD television, the map included. */
export function ScaledCanvas({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / MIN_WIDTH, height / MIN_HEIGHT);
  const size = { width: width / scale, height: height / scale, transform: `scale(${scale})` };

  return (
    <main className={styles.canvas} style={size}>
      {children}
    </main>
  );
}
