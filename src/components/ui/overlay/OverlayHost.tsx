import { useEffect, useId } from 'react';

import { ActionMenuSheet } from './ActionMenuSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { closeDialog, registerHost, useOverlayStore, type Dialog } from './overlayStore';
import { ToastLayer } from './Toast';

/** Renders what `showToast`, `confirmAction` and `showActionMenu` request. */
export function OverlayHost() {
  const hostId = useId();
  const { toast, dialog, hostIds } = useOverlayStore();

  useEffect(() => registerHost(hostId), [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      <ToastLayer toast={toast} />
      {dialog && <DialogSheet key={dialog.id} dialog={dialog} />}
    </>
  );
}

/** Reports the result after the sheet has closed, so the caller may open a picker or a sheet. */
function DialogSheet({ dialog }: { dialog: Dialog }) {
  if (dialog.kind === 'confirm') {
    return (
      <ConfirmSheet
        options={dialog.options}
        onClose={(isConfirmed) => {
          closeDialog(dialog.id);
          dialog.resolve(isConfirmed);
        }}
      />
    );
  }
  return (
    <ActionMenuSheet
      options={dialog.options}
      onClose={(selectedAction) => {
        closeDialog(dialog.id);
        selectedAction?.onPress();
      }}
    />
  );
}
