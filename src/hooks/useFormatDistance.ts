import { useLanguage } from './useLanguage';

/** Returns a function that writes "85 m", "1,2 km" or "37 km". */
export function useFormatDistance() {
  const language = useLanguage();

  return function formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.round(distanceMeters / 5) * 5;
    if (roundedMeters < 1000) return `${roundedMeters}\u00A0m`;
    const kilometres = (distanceMeters / 1000).toFixed(distanceMeters < 9950 ? 1 : 0);
    return `${language === 'pl' ? kilometres.replace('.', ',') : kilometres}\u00A0km`;
  };
}
