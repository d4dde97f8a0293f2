import { useTranslation } from 'react-i18next';

import { AppText, Card, ProgressBar, QueryView, Stack } from '@/components/ui';
import { useEngagement } from '@/hooks/useBoard';

export function EngagementCard({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation();
  const query = useEngagement(membershipId);

  return (
    <Card>
      <QueryView query={query}>
        {({ percent, answeredCount, dueCount }) => (
          <>
            <Stack direction="row" align="center" justify="space-between" wrap>
              <AppText variant="label">{t('board.engagement.title')}</AppText>
              <AppText variant="section" tabular>
                {percent === null ? '—' : `${percent}%`}
              </AppText>
            </Stack>
            {percent !== null && (
              <ProgressBar value={percent / 100} label={t('board.engagement.title')} />
            )}
            <AppText variant="meta" color="textSecondary">
              {percent === null
                ? t('board.engagement.none')
                : t('board.engagement.summary', { answered: answeredCount, total: dueCount })}
            </AppText>
          </>
        )}
      </QueryView>
    </Card>
  );
}
