import { useEffect, useId, type ReactElement } from 'react';
import { registerOverlayHost, useOverlayStore } from '@/store/overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastBar } from './ToastBar';

export { confirm, toast } from '@/store/overlays';

/** Draws the toast and the question. The app has one and so has each sheet; the topmost draws. */
export function Overlays({
  toastAt = 'bottom',
}: {
  toastAt?: 'top' | 'bottom';
}): ReactElement | null {
  const id = useId();
  useEffect(() => registerOverlayHost(id), [id]);
  const { hosts, question, notice } = useOverlayStore();
  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {notice && <ToastBar notice={notice} edge={toastAt} />}
      {question && <ConfirmDialog question={question} />}
    </>
  );
}
