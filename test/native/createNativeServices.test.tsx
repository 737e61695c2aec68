import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { BleManager } from 'react-native-ble-plx';

import { createNativeServices } from '@/lib/native/createNativeServices';
import { nativeFileService } from '@/lib/native/nativeFileService';
import { FakeBleClient } from './bluetooth/fakeBleClient';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));

describe('createNativeServices', () => {
  const buildSettings = { apiUrl: 'https://api.example', supportAddress: 'support@example.com' };

  beforeEach(() => {
    jest
      .mocked(BleManager)
      .mockReset()
      .mockImplementation(() => new FakeBleClient() as unknown as BleManager);
  });

  // Jest links no Bluetooth Classic module, so a call into it would throw, as on iOS.
  it('does not access Bluetooth at launch', () => {
    createNativeServices(buildSettings);
    expect(BleManager).not.toHaveBeenCalled();
  });

  it('creates one BLE manager for all connections', async () => {
    const { transport } = createNativeServices(buildSettings);
    await transport.connect('ble:AA:01');
    await transport.connect('ble:AA:02');
    expect(BleManager).toHaveBeenCalledTimes(1);
  });
});

describe('nativeFileService', () => {
  const location = { directoryName: 'vehicle-1', fileName: 'scan.txt' };

  afterEach(() => nativeFileService.deleteAllFiles());

  it('replaces an existing text file', async () => {
    await nativeFileService.writeTextFile(location, 'a longer first text');
    const uri = await nativeFileService.writeTextFile(location, 'Škoda');
    expect(await new File(uri).text()).toBe('Škoda');
  });

  it('moves a printed PDF to the requested location', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write('%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
    const uri = await nativeFileService.writePdfFile({ ...location, fileName: 'report.pdf' }, '');
    expect(uri).toMatch(/\/vehicle-1\/report\.pdf$/);
    expect(await new File(uri).text()).toBe('%PDF');
  });

  it('deletes only the requested directory', async () => {
    const uris = [
      await nativeFileService.writeTextFile(location, 'scan'),
      await nativeFileService.writeTextFile({ ...location, directoryName: 'vehicle-2' }, 'scan'),
    ];
    await nativeFileService.deleteDirectory('vehicle-1');
    expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
  });

  it('ignores the deletion of a missing directory', async () => {
    await expect(nativeFileService.deleteDirectory('missing')).resolves.toBeUndefined();
  });
});
