/** Checks the output of `npm run export` and the native configuration that prebuild would write. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { z } from 'zod';

import { MAX_BUNDLE_BYTE_COUNT, readProductionBundles } from './productionBundles';

const nativeConfigSchema = z.object({
  ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
  android: z.object({
    manifest: z.object({
      manifest: z.object({
        'uses-permission': z.array(z.object({ $: z.record(z.string(), z.string()) })),
      }),
    }),
  }),
});

function readNativeConfig(): z.infer<typeof nativeConfigSchema> {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  const outputSchema = z.object({ _internal: z.object({ modResults: nativeConfigSchema }) });
  return outputSchema.parse(JSON.parse(output))._internal.modResults;
}

for (const { platform, byteCount, sourcePaths } of readProductionBundles()) {
  void test(`the ${platform} bundle holds the native services`, () => {
    assert.ok(sourcePaths.some((sourcePath) => sourcePath.startsWith('/src/lib/native/')));
  });

  void test(`the ${platform} bundle holds nothing from dev/, test/ or e2e/`, () => {
    const standInPaths = sourcePaths.filter((sourcePath) => /^\/(dev|test|e2e)\//.test(sourcePath));
    assert.deepEqual(standInPaths, []);
  });

  void test(`the ${platform} bundle (${byteCount} bytes) is within the size limit`, () => {
    assert.ok(byteCount <= MAX_BUNDLE_BYTE_COUNT);
  });
}

const { ios, android } = readNativeConfig();

void test('Info.plist explains the Bluetooth permission', () => {
  assert.match(String(ios.infoPlist.NSBluetoothAlwaysUsageDescription), /adapter/);
});

for (const permission of ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']) {
  void test(`the Android manifest declares ${permission}`, () => {
    const declaredPermissions = android.manifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);
    assert.ok(declaredPermissions.includes(`android.permission.${permission}`));
  });
}
