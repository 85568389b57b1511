import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './files';

const DOWNLOAD_MS = 60_000;

export const pickFile: typeof Phone.pickFile = async maxBytes => {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  const { file } = asset;
  return {
    name: file.name,
    bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()),
  };
};

export const shareCsv: typeof Phone.shareCsv = async (name, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
};

/** A download is the user's own file. */
export const eraseSharedFiles: typeof Phone.eraseSharedFiles = () => undefined;
