export interface ScreenService {
  /** Returns the function that lets the screen sleep again. */
  keepAwake(): () => void;
  lockPortrait(): void;
  /** Returns the function that locks portrait again. */
  allowRotation(): () => void;
}
