import { batteryInputSchema, sensorIdsInputSchema } from '@/lib/operations/procedures/inputSchemas';

function parseBattery(overrides: object) {
  const battery = { capacityAh: '70', technology: 'agm', serialNumber: 'AB12', ...overrides };
  return batteryInputSchema.safeParse({ battery });
}

describe('batteryInputSchema', () => {
  it.each(['70', '70 Ah', ' 70ah ', '70,0', '70.0 AH', '070'])(
    'reads %j as 70 Ah',
    (capacityAh) => {
      expect(parseBattery({ capacityAh }).data?.battery.capacityAh).toBe(70);
    },
  );

  it.each(['', 'Ah', '70,5', '680 A', '680', '7', '-70'])(
    'rejects the capacity %j',
    (capacityAh) => {
      expect(parseBattery({ capacityAh }).error?.issues[0]?.message).toBe(
        'service.inputErrors.capacity',
      );
    },
  );

  it('normalises the serial number', () => {
    expect(parseBattery({ serialNumber: ' ab-12 345 678 ' }).data?.battery.serialNumber).toBe(
      'AB12345678',
    );
  });

  it.each(['', '12345678901', 'ŻÓŁĆ'])('rejects the serial number %j', (serialNumber) => {
    expect(parseBattery({ serialNumber }).success).toBe(false);
  });
});

describe('sensorIdsInputSchema', () => {
  it.each(['A1B2C31', 'a1 b2 c3 1', '0a1b2c31', '0xA1B2C31', '0A:1B:2C:31'])(
    'reads %j as A1B2C31',
    (text) => {
      expect(sensorIdsInputSchema.parse({ sensorIds: [text] }).sensorIds).toEqual(['A1B2C31']);
    },
  );

  it.each(['', 'A1B2C3', '1A1B2C31', 'G1B2C31', '0000000', 'fffffff'])('rejects %j', (text) => {
    expect(sensorIdsInputSchema.safeParse({ sensorIds: [text] }).success).toBe(false);
  });

  it('reports a duplicate on its second field', () => {
    const { error } = sensorIdsInputSchema.safeParse({ sensorIds: ['A1B2C31', 'a1b2 c31'] });

    expect(error?.issues).toMatchObject([
      { path: ['sensorIds', 1], message: 'service.inputErrors.duplicateSensorId' },
    ]);
  });
});
