import type { AppContext, Toast } from './appContext';

export function showToast(app: AppContext, toast: Toast): void {
  app.toast.setState(toast, true);
}

export function dismissToast(app: AppContext): void {
  app.toast.setState(null, true);
}

/** Runs a write that has no form to show its failure in, and offers Retry in a toast. */
export function saveOrOfferRetry(app: AppContext, write: () => Promise<void>): void {
  write().catch(() =>
    showToast(app, {
      message: app.i18n.t('common.couldNotSave'),
      action: { label: app.i18n.t('common.retry'), onPress: () => saveOrOfferRetry(app, write) },
      isError: true,
    }),
  );
}

export function offerUndo(app: AppContext, message: string, undo: () => Promise<void>): void {
  showToast(app, {
    message,
    action: { label: app.i18n.t('common.undo'), onPress: () => saveOrOfferRetry(app, undo) },
  });
}
