import { parseArguments } from '../../../dev/obd/parseArguments';

describe('parseArguments', () => {
  it.each([
    [['--make', ' Škoda '], 'skoda'],
    [['--make', 'VW'], 'volkswagen'],
    [['--make=MINI'], 'mini'],
    [[], 'other'],
  ])('reads %j as make %s', (args, make) => {
    expect(parseArguments(['connect', '--tcp', 'host:1', ...args]).vehicle.make).toBe(make);
  });

  it.each([
    ['erase --tcp host:1', 'Command "erase"'],
    ['connect', '--tcp ""'],
    ['connect --tcp host:70000', '--tcp "host:70000"'],
    ['connect --tcp host:1 --make volkswagon', '--make "volkswagon"'],
    ['connect --tcp host:1 --year 18', '--year "18"'],
    ['connect --tcp host:1 --colour red', '--colour'],
  ])('rejects "%s"', (commandLine, message) => {
    expect(() => parseArguments(commandLine.split(' '))).toThrow(message);
  });
});
