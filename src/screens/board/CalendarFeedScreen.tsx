import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BackHeader,
  confirmAction,
  EmptyState,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  showToast,
  SubmitButton,
} from '@/components/ui';
import { useCalendarFeed } from '@/hooks/useBoard';

export function CalendarFeedScreen() {
  const { t } = useTranslation();
  const { feedQuery, createFeed, revokeFeed } = useCalendarFeed();

  function openCalendar(url: string) {
    openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast({ message: t('board.feed.noCalendarApp'), tone: 'info' }),
    );
  }

  async function copyLink(url: string) {
    await setStringAsync(url);
    showToast({ message: t('board.feed.copied'), tone: 'success' });
  }

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t('board.feed.revokeTitle'),
      message: t('board.feed.revokeMessage'),
      confirmLabel: t('board.feed.revoke'),
      destructive: true,
    });
    if (isConfirmed) revokeFeed.mutate();
  }

  return (
    <Screen header={<BackHeader title={t('board.feed.title')} />}>
      <QueryView query={feedQuery}>
        {({ url }) =>
          url ? (
            <>
              <AppText>{t('board.feed.description')}</AppText>
              <RowGroup footer={t('board.feed.googleHint')}>
                <Row
                  icon={faCalendarPlus}
                  title={t('board.feed.open')}
                  chevron={false}
                  onPress={() => openCalendar(url)}
                />
                <Row
                  icon={faCopy}
                  title={t('board.feed.copy')}
                  chevron={false}
                  onPress={() => copyLink(url)}
                />
              </RowGroup>
              <Notice tone="info" icon={faLock} message={t('board.feed.privacy')} />
              <RowGroup>
                <Row
                  icon={faLinkSlash}
                  title={t('board.feed.revoke')}
                  destructive
                  onPress={confirmRevocation}
                />
              </RowGroup>
            </>
          ) : (
            <>
              <EmptyState
                icon={faCalendarPlus}
                title={t('board.feed.heading')}
                message={t('board.feed.description')}
              />
              <SubmitButton
                label={t('board.feed.create')}
                loading={createFeed.isPending || feedQuery.isFetching}
                onPress={() => createFeed.mutate()}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
