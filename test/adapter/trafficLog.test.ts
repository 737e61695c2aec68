import { TrafficLog } from '@/lib/adapter/trafficLog';

import { VirtualClock } from '../support/virtualClock';

it('keeps the latest 1,000 entries in the traffic log', () => {
  const trafficLog = new TrafficLog(new VirtualClock());
  for (let index = 0; index <= 1000; index += 1) trafficLog.addEntry('received', `${index}\r`);
  const lines = trafficLog.formatEntries().split('\n');
  expect([lines.length, lines[0]]).toEqual([1000, '2027-01-08T09:00:00.000Z RX "1\\r"']);
});
