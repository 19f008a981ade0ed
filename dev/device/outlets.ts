import type { Outlets } from '../../src/device/outlets';
import { showToast } from '../../src/store/prompts';

function downloadUrl(url: string, fileName: string) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

const createTextUrl = (text: string, type: string) => URL.createObjectURL(new Blob([text], { type }));

/** Stand-in for the gallery, the share sheet and the print dialog. */
export const outlets: Outlets = {
  async savePicture(uri, name) {
    downloadUrl(uri, name);
    return { granted: true, canAskAgain: true };
  },
  async savePdf(uri, name) {
    downloadUrl(uri, name);
    return true;
  },
  shareCsv: async (name, content) => downloadUrl(createTextUrl(content, 'text/csv'), name),
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied to the clipboard');
  },
  sharePage: async (html) => downloadUrl(createTextUrl(html, 'text/html'), 'brimlog-labels.html'),
  async printPage(html) {
    const printWindow = window.open(createTextUrl(html, 'text/html'));
    printWindow?.addEventListener('load', () => printWindow.print());
  },
  openSettings: async () => showToast('Change this under the site settings in the address bar'),
};
