import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { Icon, type IconDefinition } from '@/components/ui';

import styles from './IdleBoard.module.css';
import { limitLines } from './limitLines';
import type { DisplayOverview } from './useDisplayFeed';

const MAX_LINE_COUNT = 20;

/** "Jan Maria Nowak" gives "J. Nowak". */
function abbreviateName(displayName: string): string {
  const [firstName = '', ...otherNames] = displayName.trim().split(/\s+/);
  return otherNames.length === 0 ? firstName : `${firstName.charAt(0)}. ${otherNames.at(-1)}`;
}

function RoleCount({ icon, label, count }: { icon: IconDefinition; label: string; count: number }) {
  return (
    <div className={styles.roleCount} data-missing={count === 0}>
      <Icon icon={icon} size={16} color="accent" />
      {label} <strong>{count}</strong>
    </div>
  );
}

export function AvailableCrew({ overview }: { overview: DisplayOverview }) {
  const { t } = useTranslation();
  const { availableCrew: crew, memberCount } = overview;
  const { listedItems, omittedCount } = limitLines(crew, MAX_LINE_COUNT);
  const drivers = crew.filter(({ isQualifiedDriver }) => isQualifiedDriver);
  const commanders = crew.filter(({ isQualifiedCommander }) => isQualifiedCommander);

  return (
    <section className={styles.crew}>
      <h2>{t('portal.display.availableCrew')}</h2>
      <div className={styles.counts}>
        <p className={styles.crewCount}>
          {crew.length}
          <small>/{memberCount}</small>
        </p>
        <div>
          <RoleCount icon={faTruck} label={t('portal.display.drivers')} count={drivers.length} />
          <RoleCount
            icon={faStar}
            label={t('portal.display.commanders')}
            count={commanders.length}
          />
        </div>
      </div>
      <ul>
        {listedItems.map(({ displayName, isQualifiedDriver, isQualifiedCommander }, index) => (
          <li key={index}>
            <span>{abbreviateName(displayName)}</span>
            {isQualifiedDriver && <Icon icon={faTruck} size={14} color="accent" />}
            {isQualifiedCommander && <Icon icon={faStar} size={14} color="accent" />}
          </li>
        ))}
        {omittedCount > 0 && (
          <li className={styles.muted}>{t('portal.display.moreCount', { count: omittedCount })}</li>
        )}
      </ul>
    </section>
  );
}
