import { UserFacingError } from '@cycling/core/errors';
import type { AuthorizationBrowser } from '../services/authorization';

const CLOSE_CHECK_INTERVAL_MS = 500;

export const authorizationBrowser: AuthorizationBrowser = {
  returnUrl: `${location.origin}/oauth.html`,
  async requestAuthorization(createUrl) {
    const popup = window.open('', '_blank', 'popup,width=520,height=760');
    if (!popup) {
      throw new UserFacingError(
        'window.open returned null',
        'Allow pop-ups for this site, then try again.',
      );
    }
    // public/oauth.js posts the query of the redirect.
    const channel = new BroadcastChannel('oauth');
    let intervalId: number | undefined;
    try {
      const url = await createUrl();
      if (popup.closed) return null;
      popup.location.href = url;
      return await new Promise((resolve) => {
        channel.onmessage = ({ data }: MessageEvent<string>) => resolve(new URLSearchParams(data));
        // A page with an opener policy reads as closed while it is open, hence the focus check. The
        // extra interval lets a message that was sent just before the close arrive.
        let wasClosed = false;
        intervalId = window.setInterval(() => {
          if (wasClosed) resolve(null);
          wasClosed = popup.closed && document.hasFocus();
        }, CLOSE_CHECK_INTERVAL_MS);
      });
    } finally {
      window.clearInterval(intervalId);
      channel.close();
      popup.close();
    }
  },
};
