import type { FakeDevice } from '../platform/fakeDevice';

/** Answers the share sheet by saving its file as a browser download. */
export function downloadSharedFiles(device: FakeDevice): void {
  device.subscribe(({ isShareSheetOpen }) => {
    const sharedFile = device.sharedFiles.at(-1);
    if (isShareSheetOpen && sharedFile) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([sharedFile.text]));
      link.download = sharedFile.fileName;
      link.click();
      device.setState({ isShareSheetOpen: false });
    }
  });
}
