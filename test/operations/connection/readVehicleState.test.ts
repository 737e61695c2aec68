import { readVehicleState } from '@/lib/operations/connection/readVehicleState';

import { connectSimulatedCar, type SimulationOptions } from '../../support/connectSimulatedCar';

async function connectCar(options?: SimulationOptions) {
  const { connection, clock, car } = await connectSimulatedCar(options);
  return { car, readState: () => clock.runUntilSettled(readVehicleState(connection)) };
}

it.each(['golf', 'iso9141'] as const)('reads the state of car %s', async (car) => {
  const { readState } = await connectCar({ car, carState: { speedKmh: 12, fixedVoltage: 11.8 } });
  expect(await readState()).toEqual({
    isIgnitionOn: true,
    engineSpeedRpm: 0,
    vehicleSpeedKmh: 12,
    batteryVoltage: 11.8,
  });
});

it.each(['golf', 'iso9141', 'leaf'] as const)(
  'detects that the ignition of car %s is off',
  async (carId) => {
    const { car, readState } = await connectCar({ car: carId });
    car.setState({ isIgnitionOn: false });
    expect(await readState()).toMatchObject({
      isIgnitionOn: false,
      engineSpeedRpm: null,
      vehicleSpeedKmh: null,
    });
  },
);

it('reports the ignition as on after two missing responses', async () => {
  const { car, readState } = await connectCar();
  for (const ecu of car.ecus) ecu.forceResponse('0100', null, 2);
  expect((await readState()).isIgnitionOn).toBe(true);
});

it('has no speeds for an electric car without OBD-II', async () => {
  const { readState } = await connectCar({ car: 'leaf' });
  expect(await readState()).toEqual({
    isIgnitionOn: true,
    engineSpeedRpm: null,
    vehicleSpeedKmh: null,
    batteryVoltage: 12.6,
  });
});

it.each([
  ['41422E18', 11.8],
  ['4142FFFF', null],
  ['41422E', null],
  [null, null],
])('takes the voltage from PID 42 alone when the engine answers %s', async (response, expected) => {
  const { car, readState } = await connectCar();
  car.getEcu('engine').forceResponse('0142', response);
  expect((await readState()).batteryVoltage).toBe(expected);
});
