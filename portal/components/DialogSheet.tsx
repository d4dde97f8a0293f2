import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useId, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { AppText, IconButton, Stack } from '@/components/ui';
import { subscribeToDismissal } from '@/components/ui/overlay/overlayStore';
import type { SheetFrameProps } from '@/components/ui/overlay/sheetProps';
import { useTheme } from '@/constants/theme';

import styles from './DialogSheet.module.css';

/** The browser's modal dialog traps the focus, returns it, and closes on Escape. */
function OpenDialog({ visible, onClose, title, children, overlay }: SheetFrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const closeDialog = () => dialogRef.current?.close();

  useEffect(() => {
    if (visible) dialogRef.current?.showModal();
    else dialogRef.current?.close();
  }, [visible]);
  useEffect(() => subscribeToDismissal(() => dialogRef.current?.close()), []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      // React passes the events of a nested dialog up to this one.
      onClose={({ target, currentTarget }) => target === currentTarget && onClose()}
      onMouseDown={({ target, currentTarget }) => target === currentTarget && closeDialog()}
    >
      <div className={styles.card} style={{ background: colors.background }}>
        <header className={styles.header}>
          <AppText id={titleId} variant="section" role="heading" aria-level={2}>
            {title ?? t('ui.more')}
          </AppText>
          <IconButton
            icon={faXmark}
            color="textSecondary"
            label={t('ui.close')}
            onPress={closeDialog}
          />
        </header>
        <div className={styles.content}>
          <Stack gap="lg">{children}</Stack>
        </div>
      </div>
      {overlay}
    </dialog>,
    document.body,
  );
}

/** Presents the app's sheets as dialogs. The content is mounted only while it is shown. */
export function DialogSheet(props: SheetFrameProps) {
  const [isMounted, setIsMounted] = useState(props.visible);
  const [wasVisible, setWasVisible] = useState(props.visible);
  if (props.visible !== wasVisible) {
    setWasVisible(props.visible);
    if (props.visible) setIsMounted(true);
  }

  function handleClose() {
    setIsMounted(false);
    props.onClose();
  }

  return isMounted ? <OpenDialog {...props} onClose={handleClose} /> : null;
}
