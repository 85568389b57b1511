import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  /** Null for a file over the limit, which is not read. */
  bytes: Uint8Array | null;
}

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Null if the user backs out. Any type may be picked, since providers mislabel CSV files. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
  } finally {
    // An export can hold a profile and private notes.
    if (copy.exists) copy.delete();
  }
}

/** The file stays until the next one, since the app that receives it may read it later. */
export async function shareCsv(name: string, text: string): Promise<void> {
  eraseSharedFiles();
  sharedFolder().create();
  const file = new File(sharedFolder(), name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function eraseSharedFiles(): void {
  if (sharedFolder().exists) sharedFolder().delete();
}
