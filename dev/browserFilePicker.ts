import { pickDocument } from '@/lib/filePicker';
import type { FilePicker, PickedFile } from '@/lib/services';

/** expo-file-system has no browser version, so this reads the browser's own `File`. */
export const browserFilePicker: FilePicker = {
  async pickFile(): Promise<PickedFile | null> {
    const file = (await pickDocument())?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
