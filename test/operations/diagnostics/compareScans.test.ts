import { compareScans } from '@/lib/operations/diagnostics/compareScans';

import { prepareDiagnosis } from '../../support/diagnosisFixture';

describe('comparison', () => {
  test('lists new and gone faults', async () => {
    const { car, runScan } = await prepareDiagnosis();
    const previousScan = await runScan();
    car.getEcu('brakes').faults = [];
    car.getEcu('climate').faults.push({ maker: { code: '000016', status: 0x09 } });
    expect(compareScans(previousScan, await runScan())).toMatchObject({
      newFaults: [{ fault: { code: '22' } }],
      goneFaults: [{ fault: { code: '16401' } }],
    });
  });

  test('a fault of an unread module is not gone', async () => {
    const { car, runScan } = await prepareDiagnosis();
    const previousScan = await runScan();
    car.getEcu('brakes').isSilent = true;
    expect(compareScans(previousScan, await runScan()).goneFaults).toEqual([]);
  });
});
