import { FakeAdapter } from '../fakeAdapter';
import { VirtualClock } from '../support/virtualClock';
import { formatBytes, parseBytes } from './bytes';
import { CARS } from './cars';
import type { CarId } from './cars';
import { PERSISTENT_P0420 } from './cars/obdData';

const WRITE_PREAMBLE = ['10 03', '2E F1 99 27 01 08', '2E F1 98 00 06 40 16 05 4D'];
const COUNTER_WRITE = '2E 22 A6 00 00';

function createEcu(car: CarId, name: string) {
  const clock = new VirtualClock();
  const ecu = new FakeAdapter({ clock, car }).car.getEcu(name);

  /** Resolves to the final response to the last request. */
  async function sendRequests(...requests: string[]) {
    const responses: string[] = [];
    for (const request of requests) {
      responses.length = 0;
      ecu.receiveRequest(parseBytes(request), false, (bytes) =>
        responses.push(formatBytes(bytes, ' ')),
      );
      await clock.advanceTime(500);
    }
    return responses.at(-1);
  }
  return { ecu, clock, sendRequests };
}

test.each([
  [
    'golf',
    'brakes',
    ['19 06 00 40 11 FF'],
    '59 06 00 40 11 08 01 02 01 02 1F 00 93 13 00 00 49 56 B0 A3',
  ],
  ['golf', 'gateway', ['22 2A 09 2A 0B'], '62 2A 09 FF FF CA 05 2A 0B 3E'],
  ['golf', 'body', ['10 03', '27 03', '27 04 12 34 D0 EB'], '67 04'],
  ['prius', 'hybrid', ['13 B0'], '53 01 05 71'],
  ['prius', 'cluster', ['3B AC 40', '21 AC'], '61 AC 40'],
  ['bmwE90', 'engine', ['18 02 FF FF'], '58 03 4A 5E 61 4A 6E 61 48 0A 21'],
  ['bmwE90', 'engine', ['17 48 0A'], '57 01 48 0A 21 00 00 00 01 04 59 3D'],
  ['bmwE90', 'engine', ['22 F1 50'], '7F 22 12'],
  [
    'bmwG31',
    'body',
    ['19 04 80 44 15 FF'],
    '59 04 80 44 15 28 01 02 17 00 01 50 C9 17 01 05 E0 86 C7',
  ],
  ['pathfinder', 'body', ['21 83'], '7F 21 80'],
  ['pathfinder', 'gearbox', ['10 C0', '17 FF 00'], '57 03 07 25 F1 D0 00 A7 17 22 F1'],
  ['f150', 'body', ['22 DD 01'], '62 DD 01 01 F1 71'],
] as const)('%s %s answers %j as published', async (car, name, requests, expectedResponse) => {
  expect(await createEcu(car, name).sendRequests(...requests)).toBe(expectedResponse);
});

test.each(Object.values(CARS))('every record of the $label is whole hex bytes', (definition) => {
  const { car } = new FakeAdapter({ clock: new VirtualClock(), car: definition });
  car.setState({ isEngineRunning: true });
  const stores = car.ecus.flatMap((ecu) => [
    ecu.pids,
    ecu.monitorResults,
    ecu.vehicleInformation,
    ecu.dataIdentifiers,
    ecu.localIdentifiers,
    ecu.identificationOptions,
  ]);
  for (const store of stores) {
    for (const identifier of store.listIdentifiers()) {
      expect(store.getHex(identifier)).toMatch(/^([0-9A-F]{2})+$/);
    }
  }
});

describe('clearing faults', () => {
  test('mode 04 is refused while the engine runs', async () => {
    const { ecu, sendRequests } = createEcu('golf', 'engine');
    ecu.car.setState({ isEngineRunning: true });
    expect(await sendRequests('04')).toBe('7F 04 22');
  });

  test('only a persistent fault remains after a clear', async () => {
    const { ecu, sendRequests } = createEcu('golf', 'engine');
    ecu.faults.push(PERSISTENT_P0420);
    expect(await sendRequests('14 FF FF FF', '03')).toBe('43 01 04 20');
  });

  test('a clear turns the lamp off and resets readiness', async () => {
    const { sendRequests } = createEcu('golf', 'engine');
    expect(await sendRequests('01 01')).toBe('41 01 81 0E E9 00');
    expect(await sendRequests('04', '01 01')).toBe('41 01 00 0E E9 E9');
  });
});

describe('writing', () => {
  test('a write after the workshop code is stored', async () => {
    const { sendRequests } = createEcu('golf', 'cluster');
    expect(await sendRequests(...WRITE_PREAMBLE, COUNTER_WRITE, '22 22 A6')).toBe('62 22 A6 00 00');
  });

  test('a write without the workshop code gets NRC 24', async () => {
    const { sendRequests } = createEcu('golf', 'cluster');
    expect(await sendRequests('10 03', COUNTER_WRITE)).toBe('7F 2E 24');
  });

  test('the session ends after 5 s without a request', async () => {
    const { clock, sendRequests } = createEcu('golf', 'cluster');
    await sendRequests(...WRITE_PREAMBLE);
    await clock.advanceTime(5000);
    expect(await sendRequests(COUNTER_WRITE)).toBe('7F 2E 7F');
  });

  test('the diagnostic firewall refuses a write until the bonnet is open', async () => {
    const { ecu, sendRequests } = createEcu('golf', 'cluster');
    ecu.car.setState({ hasDiagnosticFirewall: true });
    expect(await sendRequests(...WRITE_PREAMBLE, COUNTER_WRITE)).toBe('7F 2E 22');
    ecu.car.setState({ isBonnetOpen: true });
    expect(await sendRequests(...WRITE_PREAMBLE, COUNTER_WRITE)).toBe('6E 22 A6');
  });

  test('a discarded write is acknowledged and leaves the record unchanged', async () => {
    const { ecu, sendRequests } = createEcu('golf', 'cluster');
    ecu.discardsWrites = true;
    expect(await sendRequests(...WRITE_PREAMBLE, COUNTER_WRITE)).toBe('6E 22 A6');
    expect(await sendRequests('22 22 A6')).toBe('62 22 A6 01 14');
  });

  test('three wrong keys start the lockout', async () => {
    const { sendRequests } = createEcu('golf', 'body');
    const wrongLogin = ['27 03', '27 04 00 00 00 01'];
    await sendRequests('10 03', ...wrongLogin, ...wrongLogin, ...wrongLogin);
    expect(await sendRequests('27 03')).toBe('7F 27 37');
  });

  test('a Pathfinder setting that spans two bytes changes only its own bits', async () => {
    const { sendRequests } = createEcu('pathfinder', 'bodySettings');
    expect(await sendRequests('10 C0', '3B 39 05', '21 01')).toBe(
      '61 01 20 1E 24 00 E0 01 4A 40 01 64 00 94 00 00 47',
    );
  });
});
