import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '@/lib/services';
import { showToast } from '@/lib/toast';

/** Replaces the share sheet with the clipboard, and the PDF writer with the print dialog. */
export const browserSharing: Sharing = {
  async shareLink(url): Promise<void> {
    await setStringAsync(url);
    showToast({ tone: 'success', message: `Link copied: ${url}` });
  },

  async sharePdf(html): Promise<void> {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
};
