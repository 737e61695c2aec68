import { runObd } from '../../dev/obd/runObd';
import { startSimulatorServer } from '../simulator/tcpServer';

jest.setTimeout(60_000);

async function runOnGolf(...args: string[]) {
  const server = await startSimulatorServer('golf', 'genuine');
  const lines: object[] = [];
  const address = `${server.host}:${server.port}`;
  await runObd([...args, '--tcp', address, '--make', 'volkswagen'], (line) => lines.push(line));
  await server.close();
  return lines;
}

test('read-parameters prints standard and manufacturer values with their requests', async () => {
  expect(await runOnGolf('read-parameters')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: 'obd.05.coolantTemperature', requestHex: '0105', value: 88 }),
      expect.objectContaining({ group: 'battery', unit: 'V', requestHex: '222A07', value: 12.6 }),
    ]),
  );
});

test('poll-parameters accepts identifiers in any case and with spaces', async () => {
  const ids = ' OBD.05.coolanttemperature, ';
  const [firstLine] = await runOnGolf('poll-parameters', '--ids', ids, '--duration', '1,5');
  expect(firstLine).toMatchObject({ paramId: 'obd.05.coolantTemperature', value: 88 });
});

test.each([
  ['an unknown identifier', 'obd.FF.nothing', '1'],
  ['nine identifiers', 'a,b,c,d,e,f,g,h,i', '1'],
  ['a duration that is no number', 'obd.0C.engineSpeed', 'soon'],
])('poll-parameters refuses %s', async (_, ids, duration) => {
  const lines = await runOnGolf('poll-parameters', '--ids', ids, '--duration', duration);
  expect(lines).toMatchObject([{ error: { code: 'invalidArguments' } }]);
});
