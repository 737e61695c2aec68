import { selectSerialCharacteristics } from '@/lib/native/bluetooth/gattProfiles';
import { expandUuid, FakeBleClient, type CharacteristicSpec } from './fakeBleClient';

const FIRMWARE_UPDATE_SPEC: CharacteristicSpec = ['fe59', '8ec9', 'notify', 'write'];
const VLINKER_UUID = 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f';
const NORDIC_SUFFIX = '-b5a3-f393-e0a9-e50e24dcca9e';

function selectUuids(...specs: CharacteristicSpec[]) {
  const client = new FakeBleClient();
  client.characteristicSpecs = specs;
  const selection = selectSerialCharacteristics(client.listCharacteristics());
  return selection && [selection.notify.uuid, selection.write.uuid];
}

it.each([
  ['Veepeak', 'fff0', 'fff1', 'fff2'],
  ['a generic clone', 'fff0', 'fff1', 'fff1'],
  ['LELink', 'ffe0', 'ffe1', 'ffe1'],
  ['Deep OBD', 'ffe0', 'ffe1', 'ffe2'],
  ['iCar Pro', '18F0', '2AF0', '2AF1'],
  ['vLinker', 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', VLINKER_UUID, VLINKER_UUID],
  [
    'Nordic UART',
    `6e400001${NORDIC_SUFFIX}`,
    `6e400003${NORDIC_SUFFIX}`,
    `6e400002${NORDIC_SUFFIX}`,
  ],
])('prefers the profile of %s to another vendor service', (_name, service, notify, write) => {
  const uuids = selectUuids(
    FIRMWARE_UPDATE_SPEC,
    [service, notify, 'notify'],
    [service, write, 'write'],
  );
  expect(uuids).toEqual([notify, write].map(expandUuid));
});

it('selects by property when a known service has swapped characteristics', () => {
  const uuids = selectUuids(['fff0', 'fff1', 'write'], ['fff0', 'fff2', 'notify']);
  expect(uuids).toEqual(['fff2', 'fff1'].map(expandUuid));
});

it('selects by property in an unknown service', () => {
  const uuids = selectUuids(['beef', 'bee1', 'indicate'], ['beef', 'bee2', 'writeWithoutResponse']);
  expect(uuids).toEqual(['bee1', 'bee2'].map(expandUuid));
});

it('does not select a Bluetooth SIG service', () => {
  expect(selectUuids(['1801', '2a05', 'indicate'], ['1801', '2b29', 'write'])).toBeNull();
});

it('does not pair characteristics of different services', () => {
  expect(selectUuids(['fff0', 'fff1', 'notify'], ['ffe0', 'ffe1', 'write'])).toBeNull();
});
