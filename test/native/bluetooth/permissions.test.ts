import { createAndroidPermissions, createIosPermissions } from '@/lib/native/bluetooth/permissions';
import { FakeBleClient } from './fakeBleClient';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function createLauncher() {
  return {
    openSettings: jest.fn(() => Promise.resolve()),
    sendIntent: jest.fn(() => Promise.resolve()),
  };
}

function setUpAndroid(apiLevel: number, results: Record<string, string> = {}) {
  const requestMultiple = jest.fn(() => Promise.resolve(results));
  const launcher = createLauncher();
  const permissions = createAndroidPermissions(apiLevel, { requestMultiple }, launcher);
  return { permissions, requestMultiple, launcher };
}

describe('Android', () => {
  it.each([
    [30, [FINE_LOCATION]],
    [31, [SCAN, CONNECT]],
  ])('requests the permissions of API level %d', async (apiLevel, expectedPermissions) => {
    const { permissions, requestMultiple } = setUpAndroid(apiLevel);
    await permissions.requestPermission();
    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'denied'],
  ])('maps the result %s of one permission to %s', async (result, expectedStatus) => {
    const { permissions } = setUpAndroid(34, { [SCAN]: 'granted', [CONNECT]: result });
    expect(await permissions.requestPermission()).toBe(expectedStatus);
  });

  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ] as const)('opens the %s settings page', async (page, expectedAction) => {
    const { permissions, launcher } = setUpAndroid(30);
    await permissions.openSettings(page);
    expect(launcher.sendIntent).toHaveBeenCalledWith(expectedAction);
  });
});

describe('iOS', () => {
  it.each([
    ['Unauthorized', 'denied'],
    ['PoweredOn', 'granted'],
    ['PoweredOff', 'granted'],
  ] as const)('maps the state %s after the dialog to %s', async (state, expectedStatus) => {
    const client = new FakeBleClient();
    client.state = 'Unknown';
    setImmediate(() => client.setState(state));
    const permissions = createIosPermissions(() => client, createLauncher());
    expect(await permissions.requestPermission()).toBe(expectedStatus);
  });
});
