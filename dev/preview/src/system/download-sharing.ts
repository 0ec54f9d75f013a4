import type { Sharing } from '@bht/mobile/src/ports/sharing';

/** Stands in for the share sheet with a browser download. */
export function createDownloadSharing(): Sharing {
  const urls: string[] = [];
  return {
    shareFile({ name, mimeType, bytes }) {
      const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      urls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return Promise.resolve();
    },
    clearFiles: () => urls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
