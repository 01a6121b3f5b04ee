import { useState } from 'react';

export interface SheetController {
  /** Slides the sheet out, then calls `onClose`. */
  close: () => void;
  /** As `close`, then calls `nextStep`: for navigating, or for opening another sheet. */
  closeThen: (nextStep: () => void) => void;
  isClosing: boolean;
  /** Called by `Sheet` when it has left the screen. */
  handleClosed: () => void;
}

/** A sheet is open while it is mounted, so `onClose` must unmount it. */
export function useSheet(onClose: () => void): SheetController {
  const [closeRequest, setCloseRequest] = useState<{ nextStep?: () => void } | null>(null);
  return {
    close: () => setCloseRequest({}),
    closeThen: (nextStep) => setCloseRequest({ nextStep }),
    isClosing: closeRequest !== null,
    handleClosed: () => {
      onClose();
      closeRequest?.nextStep?.();
    },
  };
}
