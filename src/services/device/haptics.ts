export interface HapticsService {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
}
