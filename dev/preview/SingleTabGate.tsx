import { type ReactNode, useEffect, useState } from 'react';

const LOCK_NAME = 'rehal-preview-database';
const MESSAGE_DELAY_MS = 1000;
const MESSAGE_STYLE = { margin: 'auto', padding: 32, font: '17px/1.5 system-ui' };

// The browser releases the lock when the tab closes.
const lockAcquisition = new Promise<void>((resolve) => {
  void navigator.locks.request(LOCK_NAME, () => {
    resolve();
    return new Promise(() => undefined);
  });
});

/** Only one tab can open the preview's database, so a second tab waits for the first to close. */
export function SingleTabGate({ children }: { children: ReactNode }): ReactNode {
  const [hasLock, setHasLock] = useState(false);
  const [isMessageDue, setIsMessageDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsMessageDue(true), MESSAGE_DELAY_MS);
    void lockAcquisition.then(() => {
      clearTimeout(timer);
      setHasLock(true);
    });
    return () => clearTimeout(timer);
  }, []);

  if (hasLock) return children;
  if (!isMessageDue) return null;
  return (
    <p role="status" style={MESSAGE_STYLE}>
      The Rehal preview is open in another tab. Close that tab to continue here.
    </p>
  );
}
