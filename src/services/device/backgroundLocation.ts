/** Passes each fix to `reportPosition`, also while the app is in the background. */
export interface BackgroundLocationService {
  /** Android refuses this call unless the app is in the foreground. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
