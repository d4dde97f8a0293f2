import { useTranslation } from 'react-i18next';

import { Notice, showActionMenu } from '@/components/ui';
import { MAX_FIXED_FONT_SCALE } from '@/constants/theme';

interface ConflictNoticeProps {
  onViewSaved(): void;
  onDiscardOwn(): void;
  onKeepOwn(): void;
}

export function ConflictNotice({ onViewSaved, onDiscardOwn, onKeepOwn }: ConflictNoticeProps) {
  const { t } = useTranslation();
  const title = t('incidents.conflict.title');

  function showOptions() {
    showActionMenu({
      title,
      actions: [
        { label: t('incidents.conflict.viewSaved'), onPress: onViewSaved },
        {
          label: t('incidents.conflict.keepOwn'),
          subtitle: t('incidents.conflict.keepOwnHint'),
          onPress: onKeepOwn,
        },
        { label: t('incidents.conflict.discardOwn'), destructive: true, onPress: onDiscardOwn },
      ],
    });
  }

  return (
    <Notice
      tone="warning"
      maxFontScale={MAX_FIXED_FONT_SCALE}
      title={title}
      message={t('incidents.conflict.message')}
      action={{ label: t('incidents.conflict.resolve'), onPress: showOptions }}
    />
  );
}
