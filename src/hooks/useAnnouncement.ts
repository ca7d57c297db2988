import { useEffect } from 'react';

import { usePlatform } from '../platform/PlatformContext';

/** Announces `text` to the screen reader whenever it changes. `aria-live` has no effect on iOS. */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = usePlatform();
  useEffect(() => {
    if (text) {
      screenReader.announceText(text);
    }
  }, [screenReader, text]);
}
