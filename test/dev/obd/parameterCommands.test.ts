import { startSimulatorServer } from '../../simulator/tcpServer';
import { runCommandOnSimulator } from './runObdCommand';

async function runCommandOnGolf(...args: string[]) {
  const server = await startSimulatorServer('golf', 'genuine');
  const { lines } = await runCommandOnSimulator(server, [...args, '--make', 'volkswagen']);
  return lines;
}

test('read-parameters prints standard and manufacturer values with their requests', async () => {
  expect(await runCommandOnGolf('read-parameters')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: 'obd.05.coolantTemperature', requestHex: '0105', value: 88 }),
      expect.objectContaining({ group: 'battery', unit: 'V', requestHex: '222A07', value: 12.6 }),
    ]),
  );
});

test('poll-parameters accepts identifiers in any case and with spaces', async () => {
  const ids = ' OBD.05.coolanttemperature, ';
  const [firstLine] = await runCommandOnGolf('poll-parameters', '--ids', ids, '--duration', '1,5');
  expect(firstLine).toMatchObject({ paramId: 'obd.05.coolantTemperature', value: 88 });
});

test.each([
  ['an unknown identifier', 'obd.FF.nothing', '1'],
  ['nine identifiers', 'a,b,c,d,e,f,g,h,i', '1'],
  ['a duration that is no number', 'obd.0C.engineSpeed', 'soon'],
])('poll-parameters refuses %s', async (_, ids, duration) => {
  const lines = await runCommandOnGolf('poll-parameters', '--ids', ids, '--duration', duration);
  expect(lines).toMatchObject([{ error: { code: 'invalidArguments' } }]);
});
