import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker, PickedFile } from './services';

/** Shows every file type, because Android reports CSV files under many MIME types. */
export async function pickDocument(): Promise<DocumentPickerAsset | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets?.[0];
}

export const deviceFilePicker: FilePicker = {
  async pickFile(): Promise<PickedFile | null> {
    const asset = await pickDocument();
    if (!asset) return null;
    const file = new File(asset.uri);
    // `File.text()` throws on iOS for a file that is not UTF-8, so the caller decodes the bytes.
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
