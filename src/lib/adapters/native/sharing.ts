import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../sharing';

export function createNativeSharing(): Sharing {
  return {
    async openUrl(url) {
      await openURL(url);
    },
    async shareLink({ url, title }) {
      // Android ignores the `url` property.
      const content = Platform.OS === 'ios' ? { url } : { message: url, title };
      await Share.share(content, { subject: title });
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
