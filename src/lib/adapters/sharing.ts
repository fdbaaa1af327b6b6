export interface Sharing {
  /** Opens `url` in the app that handles it. Rejects if there is none. */
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet with a link. */
  shareLink(link: { url: string; title: string }): Promise<void>;
  /** Opens the system share sheet with a local file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
