import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deviceSharing } from './deviceSharing';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => ({ uri: segments.join('/'), move: mockMove })),
}));

it('passes a link in the one field that the platform shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const link = 'https://example.com/s/token';

  await deviceSharing.shareLink(link);

  expect(share).toHaveBeenCalledWith(
    Platform.select({ ios: { url: link }, android: { message: link } }),
  );
});

it('shares the printed PDF under the given file name', async () => {
  await deviceSharing.sharePdf('<p>Result</p>', 'Result.pdf');

  const namedFile = expect.objectContaining({ uri: 'file:///cache/Result.pdf' });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Result</p>' }));
  expect(mockMove).toHaveBeenCalledWith(namedFile, { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Result.pdf', expect.anything());
});
