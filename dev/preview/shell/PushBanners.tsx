import type { MouseEvent } from 'react';

import type { PushContent } from '../../../src/platform/notifications';
import { useDeviceState } from '../deviceState';

function PushBanner({ push }: { push: PushContent }) {
  const path = push.data.url.replace('scrapline://', '/');

  function dismissBanner() {
    useDeviceState.setState(({ banners }) => ({ banners: banners.filter(banner => banner !== push) }));
  }

  function openLink(event: MouseEvent) {
    event.preventDefault();
    dismissBanner();
    // In a browser, React Navigation follows the history instead of `DeepLinks`.
    window.history.pushState(null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }

  return (
    <a href={path} onClick={openLink} onAnimationEnd={dismissBanner}>
      <small>Scrapline · now</small>
      <strong>{push.title}</strong>
      <span>{push.body}</span>
    </a>
  );
}

export function PushBanners() {
  const banners = useDeviceState(state => state.banners);
  return (
    <aside className="push-banners" aria-label="Push banners">
      {banners.map(push => (
        <PushBanner key={push.data.id} push={push} />
      ))}
    </aside>
  );
}
