import { strings } from '@/shared/constants/strings';

import type { ShareApp, TripLink } from '../types';

/** Returns the URL that opens `app` with a post or message about `link`. */
export function buildComposeUrl(app: ShareApp, link: TripLink): string {
  const url = encodeURIComponent(link.url);
  const title = encodeURIComponent(link.title.replace(/\s+/g, ' '));
  switch (app) {
    case 'facebook':
      return `https://www.facebook.com/sharer/sharer.php?u=${url}`;
    case 'twitter':
      return `https://twitter.com/intent/tweet?text=${title}&url=${url}`;
    case 'email': {
      const body = encodeURIComponent(strings.sharing.emailBody(link.title, link.url));
      return `mailto:?subject=${title}&body=${body}`;
    }
  }
}
