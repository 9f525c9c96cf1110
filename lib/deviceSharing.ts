import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from './services';

/** A4 in points. iOS ignores the margins of a print stylesheet, and Android ignores these. */
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

export const deviceSharing: Sharing = {
  async shareLink(url): Promise<void> {
    // Android drops `url`, and iOS would show a link twice if `message` held it too.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },

  async sharePdf(html, fileName): Promise<void> {
    const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
    // The recipient sees the file's name, and expo-print chooses a random one.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
