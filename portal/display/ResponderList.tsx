import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui';
import type { ApiSchema } from '@/models/api';
import { describeResponse } from '@/screens/alarm/live/useMemberStatus';

import styles from './AlarmBoard.module.css';
import { limitLines } from './limitLines';
import type { DisplayAlarm } from './useDisplayFeed';

const MAX_LINE_COUNT = 8;
const ROLE_ICONS = { driver: faTruck, commander: faStar };

type Responder = ApiSchema<'DisplayResponder'>;

/** An assigned role is highlighted. Without one, the roles that the member could take are grey. */
function RoleIcons({ responder }: { responder: Responder }) {
  const { t } = useTranslation();
  const { role, isQualifiedDriver, isQualifiedCommander } = responder;
  if (role) {
    return (
      <div role="img" aria-label={t(`alarm.role.${role}`)}>
        <Icon icon={ROLE_ICONS[role]} size={18} color="accent" />
      </div>
    );
  }
  return (
    <>
      {isQualifiedDriver && <Icon icon={ROLE_ICONS.driver} size={16} color="textSecondary" />}
      {isQualifiedCommander && <Icon icon={ROLE_ICONS.commander} size={16} color="textSecondary" />}
    </>
  );
}

function ResponderLine({ responder }: { responder: Responder }) {
  const { t } = useTranslation();
  const { displayName, etaSource } = responder;
  const { headline, note } = describeResponse({ isActive: true, isClosest: false }, responder, t);

  return (
    <li data-arrived={etaSource === 'station'} data-uncertain={note !== undefined}>
      <span className={styles.name}>{displayName}</span>
      <RoleIcons responder={responder} />
      <strong title={note?.text}>{note ? `${headline}?` : headline}</strong>
    </li>
  );
}

export function ResponderList({ alarm: { responders, summary } }: { alarm: DisplayAlarm }) {
  const { t } = useTranslation();
  const { listedItems, omittedCount } = limitLines(responders, MAX_LINE_COUNT);

  return (
    <section className={styles.responders}>
      <header>
        <h2>
          {t('portal.display.responders')} · {summary.readiness.crewCount}
        </h2>
        {t('alarm.live.groups.unanswered')} · {summary.unansweredCount}
      </header>
      <ul>
        {responders.length === 0 && (
          <li className={styles.muted}>{t('alarm.live.nobodyComing')}</li>
        )}
        {listedItems.map((responder, index) => (
          <ResponderLine key={index} responder={responder} />
        ))}
        {omittedCount > 0 && (
          <li className={styles.muted}>{t('portal.display.moreCount', { count: omittedCount })}</li>
        )}
      </ul>
    </section>
  );
}
