import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { IconDefinition } from '../Icon';
import type { NoticeTone } from '../Notice';

export interface ToastOptions {
  message: string;
  tone?: NoticeTone;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuAction {
  label: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconDefinition;
  /** Replaces `icon`. */
  leading?: ReactNode;
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export interface ActionMenuOptions {
  title?: string;
  actions: MenuAction[];
}

type DialogContent =
  | { kind: 'confirm'; options: ConfirmOptions; resolve: (isConfirmed: boolean) => void }
  | { kind: 'menu'; options: ActionMenuOptions };

export type Dialog = DialogContent & { id: number };

interface OverlayState {
  toast: ToastOptions | null;
  /** The height above the bottom safe area that a toast must leave uncovered. */
  toastClearance: number;
  dialog: Dialog | null;
  /** The mounted hosts, oldest first. The last one is on top and renders the overlays. */
  hostIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  toastClearance: 0,
  dialog: null,
  hostIds: [],
}));

let nextDialogId = 0;

function openDialog(content: DialogContent): void {
  const replacedDialog = useOverlayStore.getState().dialog;
  if (replacedDialog?.kind === 'confirm') replacedDialog.resolve(false);
  useOverlayStore.setState({ dialog: { ...content, id: nextDialogId++ } });
}

export function closeDialog(dialogId: number): void {
  useOverlayStore.setState(({ dialog }) => ({ dialog: dialog?.id === dialogId ? null : dialog }));
}

/** Resolves to `false` when the user cancels or dismisses the sheet. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => openDialog({ kind: 'confirm', options, resolve }));
}

export function showActionMenu(options: ActionMenuOptions): void {
  openDialog({ kind: 'menu', options });
}

export function showToast(toast: ToastOptions): void {
  useOverlayStore.setState({ toast });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

export function setToastClearance(toastClearance: number): void {
  useOverlayStore.setState({ toastClearance });
}

const dismissListeners = new Set<() => void>();

/** Closes the keyboard, the toast and every sheet, which would cover an incoming alarm. */
export function dismissOverlays(): void {
  Keyboard.dismiss();
  hideToast();
  dismissListeners.forEach((listener) => listener());
}

export function subscribeToDismissal(listener: () => void): () => void {
  dismissListeners.add(listener);
  return () => void dismissListeners.delete(listener);
}

/** Returns the function that unregisters the host. */
export function registerHost(hostId: string): () => void {
  useOverlayStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    useOverlayStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  };
}
