import { createFakeFileSystem } from '../../../test/ios/fakeFileSystem';
import { createIosFileSharing } from './iosFileSharing';

const FILE_NAME = 'audit log.jsonl';
const FILE_PATH = `/app/tmp/exports/${FILE_NAME}`;

let fileSystem;
let share;
let dismissShareSheet;
let fileSharing;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  share = jest.fn().mockResolvedValue({ action: 'dismissedAction' });
  dismissShareSheet = jest.fn();
  fileSharing = createIosFileSharing(fileSystem, { share }, { dismissShareSheet });
});

test('appends text in order', async () => {
  await fileSharing.appendToFile(FILE_NAME, 'first\n');
  await fileSharing.appendToFile(FILE_NAME, 'second\n');

  expect(fileSystem.entries.get(FILE_PATH).text).toBe('first\nsecond\n');
});

test('makes the file unreadable while the phone is locked', async () => {
  await fileSharing.appendToFile(FILE_NAME, 'first\n');

  expect(fileSystem.entries.get(FILE_PATH).options.NSFileProtectionKey).toBe(
    'NSFileProtectionComplete',
  );
});

test('shares only an encoded file URL', async () => {
  await fileSharing.shareFile(FILE_NAME);

  expect(share).toHaveBeenCalledWith({ url: 'file:///app/tmp/exports/audit%20log.jsonl' });
});

test('rejects when the share sheet fails', async () => {
  share.mockRejectedValue(new Error('Activity failed'));

  await expect(fileSharing.shareFile(FILE_NAME)).rejects.toThrow('Activity failed');
});

test('dismisses the native share sheet', () => {
  fileSharing.dismissShareSheet();

  expect(dismissShareSheet).toHaveBeenCalledTimes(1);
});

test('deletes every file', async () => {
  await fileSharing.appendToFile(FILE_NAME, 'first\n');

  await fileSharing.deleteFiles();

  expect(fileSystem.entries.size).toBe(0);
});

test('resolves deleteFiles when no file exists', async () => {
  await expect(fileSharing.deleteFiles()).resolves.toBeUndefined();
});
