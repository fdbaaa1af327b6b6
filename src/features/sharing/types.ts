export interface TripLink {
  url: string;
  title: string;
}

/** An app that a URL opens with a prepared post or message. */
export type ShareApp = 'facebook' | 'twitter' | 'email';

export type ShareTarget = ShareApp | 'system' | 'clipboard';

export type SharedVisibility = 'unlisted' | 'public';
