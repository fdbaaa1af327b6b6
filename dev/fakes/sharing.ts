import type { Sharing } from '@/lib/adapters/sharing';

/** Records what the app hands to the system. */
export interface FakeSharing extends Sharing {
  openedUrls: string[];
  sharedLinks: { url: string; title: string }[];
  sharedFiles: { uri: string; mimeType: string }[];
  copiedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const fake: FakeSharing = {
    openedUrls: [],
    sharedLinks: [],
    sharedFiles: [],
    copiedTexts: [],
    openUrl: async (url) => void fake.openedUrls.push(url),
    shareLink: async (link) => void fake.sharedLinks.push(link),
    shareFile: async (uri, mimeType) => void fake.sharedFiles.push({ uri, mimeType }),
    copyText: async (text) => void fake.copiedTexts.push(text),
  };
  return fake;
}
