import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { Files } from './files';

// Long enough for the browser to have started the download.
const URL_LIFETIME_MS = 30_000;

function download(file: File) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
}

export const deviceFiles: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async shareJson(name, text) {
    download(new File([text], name, { type: 'application/json' }));
  },

  async sharePicture(name, view, pixels) {
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: pixels,
      height: pixels,
    });
    const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    const file = new File([bytes], name, { type: 'image/png' });
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    await navigator.share({ files: [file] }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  },
};
