import type { TFunction } from 'i18next';

import type { Language } from '@/locales/i18n';

import type { Announcement } from './announcements';
import { toPolishStreetPhrase } from './polishStreetNames';
import { endsShortOfDestination, type Maneuver, type MeasuredRoute } from './route';

const EXIT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getSide({ modifier }: Maneuver): 'left' | 'right' | null {
  if (modifier?.toLowerCase().endsWith('left')) return 'left';
  return modifier?.toLowerCase().endsWith('right') ? 'right' : null;
}

/** Rounded as a person would, with the unit in full. */
export function phraseDistance(distanceMeters: number, t: TFunction): string {
  if (distanceMeters < 950) {
    const stepMeters = distanceMeters < 300 ? 50 : 100;
    const meters = Math.max(1, Math.round(distanceMeters / stepMeters)) * stepMeters;
    return t('guidance.speech.meters', { meters });
  }
  if (Math.round(distanceMeters / 500) === 3) return t('guidance.speech.oneAndHalfKilometers');
  return t('guidance.speech.kilometers', { count: Math.round(distanceMeters / 1000) });
}

/** In lower case and without the road, such as "turn left". */
export function phraseAction(maneuver: Maneuver, t: TFunction): string {
  const { type, modifier } = maneuver;
  switch (type) {
    case 'depart':
    case 'continue':
      return t('guidance.action.turn.straight');
    case 'turn':
      return t(`guidance.action.turn.${modifier ?? 'straight'}`);
    case 'fork':
    case 'onRamp':
    case 'offRamp': {
      const side = getSide(maneuver);
      return side ? t(`guidance.action.${type}.${side}`) : t('guidance.action.turn.straight');
    }
    case 'roundabout': {
      const exitNumber = EXIT_NUMBERS.find((number) => number === maneuver.roundaboutExit);
      if (!exitNumber) return t('guidance.action.enterRoundabout');
      return t('guidance.action.roundabout', { ordinal: t(`guidance.ordinal.${exitNumber}`) });
    }
    default:
      return t(`guidance.action.${type}`);
  }
}

function phraseRoad(maneuver: Maneuver, t: TFunction, language: Language): string | null {
  const { type, modifier, streetName, roadRef } = maneuver;
  const isUnnamed = ['arrive', 'exitRoundabout', 'ferry', 'continue'].includes(type);
  if (isUnnamed || (type === 'turn' && modifier === 'uturn')) return null;
  if (!streetName) return roadRef && t('guidance.speech.ontoRoad', { roadRef });
  const street = language === 'pl' ? toPolishStreetPhrase(streetName) : streetName;
  return t('guidance.speech.ontoStreet', { street });
}

export function phraseAnnouncement(announcement: Announcement, t: TFunction, language: Language) {
  const { stage, maneuver, following } = announcement;
  const distance = phraseDistance(announcement.distanceMeters, t);
  if (stage === 'continue') return t('guidance.speech.continue', { distance });

  const action = phraseAction(maneuver, t);
  // Two instructions must be spoken before the first turn, which leaves no time for a name.
  if (following) {
    const followingAction = phraseAction(following, t);
    return capitalize(t('guidance.speech.sequence', { action, followingAction }));
  }
  const instruction = [action, phraseRoad(maneuver, t, language)].filter(Boolean).join(' ');
  if (stage === 'prepare') return t('guidance.speech.prepare', { distance, instruction });
  return `${capitalize(instruction)}.`;
}

export function getDestinationSide({ maneuvers }: MeasuredRoute) {
  const arrival = maneuvers.at(-1);
  return arrival ? getSide(arrival) : null;
}

export function phraseArrival(route: MeasuredRoute, isApproximate: boolean, t: TFunction): string {
  if (isApproximate) return t('guidance.speech.arrivedNearby');
  if (endsShortOfDestination(route)) {
    return t('guidance.speech.roadEnds', {
      distance: phraseDistance(route.destinationGapMeters, t),
    });
  }
  const side = getDestinationSide(route);
  const arrival = `${t('guidance.arrived.title')}.`;
  return side ? `${arrival} ${t(`guidance.arrived.${side}`)}.` : arrival;
}
