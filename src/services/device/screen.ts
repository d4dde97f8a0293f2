/** Each method returns the function that restores the default, for use as an effect's cleanup. */
export interface ScreenService {
  keepAwake(): () => void;
  allowRotation(): () => void;
}
