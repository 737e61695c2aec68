import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';
import { PROCEDURE_BINDINGS } from '@/lib/catalog/procedures/procedures';
import { markBrakeOpen } from '@/lib/db/openParkingBrakes';

import { performManualReset } from '../simulator/userActions';
import { fillProfile, requestGolfDeletion } from '../support/garageActions';
import { interceptAppState } from '../support/interceptAppState';
import { PROCEDURE_CARS } from '../support/procedureFixture';
import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';
import { connectApp, renderConnectedApp } from '../support/renderConnectedApp';
import { confirmSheet, openRoute, pressButton, typeText } from '../support/screenActions';
import { createVehicle } from '../support/vehicleFixtures';

const PRODUCTION_OPTIONS: RenderAppOptions = {
  services: { procedureBindings: PROCEDURE_BINDINGS },
};
const OPEN_BRAKE_TITLE = 'Parking brake is open';
const SUCCESS_TITLE = 'Procedure complete';

function renderProcedure(procedure: ProcedureCode, options: RenderAppOptions = {}) {
  const engine = procedure.startsWith('dpf') ? 'running' : 'off';
  return renderConnectedApp({
    url: `/service/${procedure}`,
    account: 'pro',
    ...options,
    scenario: { car: PROCEDURE_CARS[procedure], engine, faults: 'none', ...options.scenario },
  });
}

async function startWithConfirmation() {
  await pressButton('Start');
  await confirmSheet('Confirm and start');
}

async function renderRunningProcedure(procedure: ProcedureCode, options?: RenderAppOptions) {
  const app = await renderProcedure(procedure, options);
  await startWithConfirmation();
  await pressButton('Continue');
  await advanceTime(2000);
  return app;
}

async function fillGolfForm(options?: RenderAppOptions) {
  await renderApp({ url: '/garage', ...options });
  await pressButton('Add vehicle');
  await fillProfile('Volkswagen', 'Golf', '2018');
}

function expectSupport(procedureName: string, expectedSupport: string) {
  const row = screen.UNSAFE_getByProps({ title: procedureName });
  expect(within(row).getByText(expectedSupport)).toBeOnTheScreen();
}

describe('the compatibility check', () => {
  test('acceptance 2: lists the procedures of a 2018 Golf', async () => {
    await fillGolfForm();

    expectSupport('EPB retraction', 'Expected');
    expectSupport('Service reset: inspection', 'Expected');
    expectSupport('DPF regeneration: parked', 'Expected');
    expectSupport('Battery registration', 'Expected');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: /Volkswagen Golf · 2018/ })).toBeOnTheScreen();
  });

  test('acceptance 2: shows which are not available yet with the production bindings', async () => {
    await fillGolfForm(PRODUCTION_OPTIONS);

    expectSupport('EPB retraction', 'Not available yet');
    expectSupport('Service reset: inspection', 'Expected');
    expectSupport('DPF regeneration: driving', 'Expected');
    expectSupport('DPF regeneration: parked', 'Not available yet');
    expectSupport('Battery registration', 'Not available yet');
  });
});

describe('cancelling', () => {
  test('acceptance 9: stops a running regeneration and lists it in History', async () => {
    const app = await renderRunningProcedure('dpfRegeneration');
    expect(screen.getByText('Burning off soot')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(app.getStores().procedure.getState().progress?.run.state).toBe('aborted');
    expect(app.adapter.car.getEcu('engine').requestLog).toContain('3102FE03');
    await openRoute('/history');
    expect(await screen.findByRole('button', { name: /DPF regeneration/ })).toHaveTextContent(
      /Cancelled/,
    );
  });

  test('acceptance 9: aborts the guided drive with the production bindings', async () => {
    const app = await renderRunningProcedure('dpfRegenerationDrive', PRODUCTION_OPTIONS);
    expect(screen.getByText('Drive at 70 km/h or more')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(app.getStores().procedure.getState().progress?.run.state).toBe('aborted');
    await openRoute('/history');
    expect(await screen.findByRole('button', { name: /DPF regeneration/ })).toHaveTextContent(
      /Cancelled/,
    );
  });

  test('asks before going back cancels the run', async () => {
    const app = await renderProcedure('dpfRegeneration', { url: '/service' });
    await pressButton(/^DPF regeneration: parked/);
    await startWithConfirmation();
    await pressButton('Continue');

    act(() => router.back());
    expect(app.adapter.car.state.isRegenerating).toBe(true);
    await confirmSheet('Cancel procedure');

    expect(app.adapter.car.state.isRegenerating).toBe(false);
  });
});

describe('the parking brake', () => {
  test('closes after 40 minutes with the app closed, Pro expired and no network', async () => {
    const app = await renderRunningProcedure('parkingBrakeOpen');
    await screen.findByText(SUCCESS_TITLE);
    await app.standIns.billing.expireEntitlement();
    await app.restartApp();
    await advanceTime(1000);
    app.setScenario({ isOnline: false });
    jest.setSystemTime(Date.now() + 40 * 60 * 1000);
    await app.restartApp('/service');
    expect(await screen.findByRole('button', { name: /^EPB retraction/ })).toHaveTextContent(/Pro/);

    await connectApp(app);
    await pressButton(new RegExp(OPEN_BRAKE_TITLE));
    await startWithConfirmation();

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(app.adapter.car.getEcu('brakes').requestLog).toContain('3101FE02');
    await pressButton('Done');
    expect(screen.queryByText(OPEN_BRAKE_TITLE)).toBeNull();
  });

  const vehicle = createVehicle();
  const openBrakeState: RenderAppOptions = {
    vehicles: [vehicle],
    seedDatabase: (database) => markBrakeOpen(database, vehicle.id),
  };

  test.each([
    ['/garage', 'Do not drive until it is closed.'],
    ['/vehicle', 'Do not drive. Refit the brakes, then close it here.'],
  ])('is shown as open on %s', async (url, expectedMessage) => {
    await renderApp({ ...openBrakeState, url });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['/garage', requestGolfDeletion],
    ['/settings', () => pressButton('Delete account and data')],
  ])('is named before a deletion on %s', async (url, requestDeletion) => {
    await renderApp({ ...openBrakeState, url, account: 'free' });

    await requestDeletion();

    expect(await screen.findByText(/parking brake of Daily Golf is still open/)).toBeOnTheScreen();
  });
});

describe('an interrupted run', () => {
  test('fails with the lost link as its reason', async () => {
    const app = await renderRunningProcedure('dpfRegeneration');

    act(() => app.adapter.dropLink());

    expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
    expect(screen.getByText(/may still be regenerating/)).toBeOnTheScreen();
  });

  test('can be stopped offline on the next connection', async () => {
    const app = await renderRunningProcedure('dpfRegeneration');
    app.setScenario({ isOnline: false });
    await app.restartApp('/garage');

    await connectApp(app);
    await confirmSheet('Stop it now');

    expect(app.adapter.car.getEcu('engine').requestLog).toContain('3102FE03');
  });
});

describe('starting', () => {
  test('updates the checklist when the car changes', async () => {
    const app = await renderProcedure('inspectionReset');
    await screen.findByText('12.6 V');

    app.setScenario({ voltage: 11.8 });

    expect(await screen.findByText('Charge the battery or connect a charger.')).toBeOnTheScreen();
  });

  test('opens a paywall that counts only the bound procedures', async () => {
    await renderProcedure('inspectionReset', { ...PRODUCTION_OPTIONS, account: 'free' });

    await pressButton('Start');

    expect(await screen.findByText(/3 service procedures/)).toBeOnTheScreen();
  });

  test('is not offered for an unbound procedure', async () => {
    await renderProcedure('batteryRegistration', { ...PRODUCTION_OPTIONS, account: 'free' });

    expect(await screen.findByText('Not available yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  test('keeps the typed battery details after a failed precondition', async () => {
    await renderProcedure('batteryRegistration', { scenario: { voltage: 11.8 } });
    await typeText('Capacity', '70 Ah');
    fireEvent.press(screen.getByText('AGM'));
    await typeText('Serial number', 'ab 12');
    await startWithConfirmation();
    await screen.findByText('Battery at 11.8 V');

    await pressButton('Try again');

    expect(screen.getByDisplayValue('AB12')).toBeOnTheScreen();
  });
});

describe('a complete run', () => {
  test('shows the counter before and after a guided reset', async () => {
    const app = await renderProcedure('oilServiceReset', PRODUCTION_OPTIONS);
    await pressButton('Start');
    await screen.findByText(/Hold the 0.0 button/);

    performManualReset(app.adapter.car);
    await pressButton('Check result');

    expect(await screen.findByText('12,400 km → 0 km')).toBeOnTheScreen();
  });

  test('registers one typed tyre sensor ID and keeps the others', async () => {
    const app = await renderProcedure('tireSensorRegistration', PRODUCTION_OPTIONS);
    await typeText('Sensor 2 ID', 'b7 0f 12 e');

    await pressButton('Start');

    await screen.findByText(SUCCESS_TITLE);
    const { localIdentifiers } = app.adapter.car.getEcu('tyrePressure');
    expect([0x0f, 0x10].map((id) => localIdentifiers.getHex(id))).toEqual(['0A1B2C31', '0B70F12E']);
  });
});

describe('an active run', () => {
  test('keeps the screen awake until it ends', async () => {
    jest.clearAllMocks();
    await renderRunningProcedure('dpfRegenerationDrive');
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await pressButton('Cancel');

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('is not cancelled by a double tap on Continue', async () => {
    await renderProcedure('dpfRegeneration');
    await startWithConfirmation();
    await advanceTime(5000);

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  test('shows a warning only while the car does not respond during the guided drive', async () => {
    const app = await renderRunningProcedure('dpfRegenerationDrive');

    app.setScenario({ isIgnitionOn: false });
    expect(await screen.findByText(/^The car is not answering/)).toBeOnTheScreen();

    app.setScenario({ isIgnitionOn: true });
    await waitFor(() =>
      expect(screen.queryByText(/^The car is not answering/)).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Drive at 70 km/h or more')).toBeOnTheScreen();
  });

  test('pauses the guided drive in the background', async () => {
    const emitAppStates = interceptAppState();
    const app = await renderRunningProcedure('dpfRegenerationDrive');
    await emitAppStates('background');
    const commandCount = app.adapter.commandLog.length;

    await advanceTime(10_000);

    expect(app.adapter.commandLog).toHaveLength(commandCount);
  });
});
