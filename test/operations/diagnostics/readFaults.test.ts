import { listClearableFaults, listCountedFaults } from '@/lib/operations/diagnostics/faultRules';
import { getWarningLightState } from '@/lib/operations/diagnostics/warningLightStates';

import { getModule, prepareDiagnosis } from '../../support/diagnosisFixture';

describe('faults', () => {
  test('a VAG engine fault is counted once, under its OBD-II code', async () => {
    const scan = await (await prepareDiagnosis()).runScan();
    expect(getModule(scan, '7E0').faults).toMatchObject([
      { code: 'P0401', status: 'active', makerRecord: { code: '7243' } },
      { code: 'P0671', status: 'pending', makerRecord: { code: '7522' } },
    ]);
  });

  test('maker numbers that cannot be paired are all kept but not counted twice', async () => {
    const { car, runScan } = await prepareDiagnosis();
    car.getEcu('engine').faults.push({ maker: { code: '003C08', status: 0x2c } });
    const engine = getModule(await runScan(), '7E0');
    expect(engine.faults.map(({ code }) => code)).toEqual([
      'P0401',
      'P0671',
      '7243',
      '7522',
      '15368',
    ]);
    expect(listCountedFaults(engine)).toHaveLength(3);
  });

  test('a confirmed OBD-II code is not joined with an unconfirmed maker number', async () => {
    const { car, runScan } = await prepareDiagnosis();
    car.getEcu('engine').faults = [
      { obd: { code: 'P0401' } },
      { maker: { code: '003C08', status: 0x20 } },
    ];
    expect(listCountedFaults(getModule(await runScan(), '7E0'))).toMatchObject([
      { code: 'P0401', makerRecord: null },
      { code: '15368' },
    ]);
  });

  test('a pending OBD-II code is not joined with a KWP2000 maker number', async () => {
    const { car, runScan } = await prepareDiagnosis({ car: 'bmwE90' });
    car.getEcu('engine').faults = [
      { obd: { code: 'P0671', isPending: true } },
      { maker: { code: '480A', status: 0x21 } },
    ];
    expect(listCountedFaults(getModule(await runScan(), '6F1/12'))).toMatchObject([
      { code: 'P0671', makerRecord: null },
      { code: '480A' },
    ]);
  });

  test.each([
    ['golf', 'engine', '07', 'P0671'],
    ['prius', 'brakes', '1382', 'U0293'],
  ] as const)(
    '%s: one unanswered %s request %s does not lose %s',
    async (carId, ecu, request, code) => {
      const { car, runScan } = await prepareDiagnosis({ car: carId });
      car.getEcu(ecu).forceResponse(request, null, 1);
      expect(
        (await runScan()).modules.flatMap(listCountedFaults).map((fault) => fault.code),
      ).toContain(code);
    },
  );

  test.each([
    [
      'engine',
      '7E0',
      '1800FF00',
      '5801 0401 E0',
      { code: 'P0401', status: 'active', isLampRequested: true },
    ],
    ['engine', '7E0', '1800FF00', '5801 412C 20', { code: 'P0300', status: 'stored' }],
    ['gearbox', '7E1', '1802FF00', '5801 0518 24', { code: '01304', numbering: 'maker' }],
  ])(
    'a VAG %s on KWP2000 at %s answers %s with %s',
    async (name, address, request, response, expectedFault) => {
      const { car, runScan } = await prepareDiagnosis();
      const ecu = car.getEcu(name);
      ecu.faults = [];
      ecu.forceResponse('19', 0x11);
      ecu.forceResponse(request, response);
      expect(getModule(await runScan(), address).faults).toMatchObject([expectedFault]);
    },
  );

  test('an engine with separate OBD-II and UDS addresses lists its fault once', async () => {
    const scan = await (await prepareDiagnosis({ car: 'corolla' })).runScan();
    expect(scan.modules.flatMap(listCountedFaults)).toMatchObject([{ code: 'P0171' }]);
  });

  test('a permanent code is stored and not clearable', async () => {
    const { car, runScan } = await prepareDiagnosis({ car: 'chr' });
    car.getEcu('engine').permanentCodes.push('P0420');
    const scan = await runScan();
    expect(scan.modules.flatMap(listCountedFaults)).toMatchObject([
      { code: 'P0420', status: 'stored' },
    ]);
    expect(scan.modules.flatMap(listClearableFaults)).toEqual([]);
  });

  test('a light is on only when the car reports it', async () => {
    const scan = await (await prepareDiagnosis()).runScan();
    expect(getWarningLightState(scan, 'engine').isReportedOn).toBe(true);
    expect(getWarningLightState(scan, 'abs')).toMatchObject({
      isReportedOn: false,
      faults: [{ fault: { code: '16401' } }],
    });
  });
});
