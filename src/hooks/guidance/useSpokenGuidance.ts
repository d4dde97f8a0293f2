import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { getDueAnnouncement, type SpokenStages } from '@/models/guidance/announcements';
import { phraseAnnouncement, phraseArrival } from '@/models/guidance/phrases';

import type { Guidance } from './useGuidance';
import { useSpeak } from './useVoice';

/** Speaks `text` each time that it changes to a new value other than null. */
function useSpokenEvent(speak: (text: string) => void, text: string | null): void {
  const speakText = useEffectEvent(speak);
  useEffect(() => {
    if (text) speakText(text);
  }, [text]);
}

export function useSpokenGuidance(guidance: Guidance): void {
  const { alarm, activeRoute, progress, position, isRerouting, isStarted } = guidance;
  const { t } = useTranslation();
  const language = useLanguage();
  const speak = useSpeak();
  const spokenStages = useRef<SpokenStages>(new Map());

  const isSignalLost = position !== null && guidance.gpsStatus === 'searching';
  const isDriving = isStarted && progress.status !== 'arrived';
  const destinationKey = guidance.hasDestinationChanged ? 'newDestination' : 'destination';
  const destinationText = t(`guidance.speech.${destinationKey}`, {
    address: alarm.address || alarm.type,
  });
  const offRouteText = t(isRerouting ? 'guidance.speech.rerouting' : 'guidance.speech.offRoute');
  const arrivalText = activeRoute && phraseArrival(activeRoute, alarm.isApproximate, t);

  useSpokenEvent(speak, isStarted ? destinationText : null);
  useSpokenEvent(speak, progress.status === 'offRoute' ? offRouteText : null);
  useSpokenEvent(speak, progress.status === 'arrived' && arrivalText ? arrivalText : null);
  useSpokenEvent(speak, isDriving && isSignalLost ? t('guidance.speech.signalLost') : null);
  useSpokenEvent(
    speak,
    isDriving && alarm.status === 'closed' ? t('guidance.speech.closed') : null,
  );

  const announceManeuver = useEffectEvent(() => {
    const { offsetMeters, matchedFix, unmatchedSince, status } = progress;
    if (!activeRoute || !matchedFix || unmatchedSince !== null || status !== 'onRoute') return;
    const motion = { offsetMeters, speedMetersPerSecond: matchedFix.speedMetersPerSecond ?? 0 };
    const announcement = getDueAnnouncement(activeRoute, motion, spokenStages.current);
    if (!announcement) return;
    spokenStages.current = new Map(spokenStages.current).set(
      announcement.maneuver,
      announcement.stage,
    );
    speak(phraseAnnouncement(announcement, t, language));
  });
  useEffect(() => announceManeuver(), [progress]);
}
