import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';
import type { MessageKey } from '@/lib/i18n/messageFormatter';

import type { Scenario } from '../../dev/scenario/scenario';
import { createVehicle } from '../../test/support/vehicleFixtures';
import type { AppPage } from '../support/appPage';
import { openConnectedApp } from '../support/connectCar';
import { test } from '../support/fixtures';
import { selectProcedure, startWithConfirmation } from '../support/procedureActions';

async function openProcedure(app: AppPage, procedure: ProcedureCode, scenario?: Partial<Scenario>) {
  await openConnectedApp(app, { url: '/service', account: 'pro', scenario });
  await selectProcedure(app, procedure);
  await app.getByRole('img', 'shell.checkStatus.passed').first().waitFor();
}

async function saveWhenVisible(app: AppPage, key: MessageKey, name: string) {
  await app.getText(key).first().waitFor();
  await app.saveScreenshot(`service-${name}`);
}

function setSootMass(app: AppPage, sootMassGrams: number) {
  return app.page.evaluate((state) => telltale.services.transport.car.setState(state), {
    sootMassGrams,
  });
}

test('list and checklist without a connection', async ({ app }) => {
  await app.openApp({ url: '/service', vehicles: [createVehicle()] });
  await saveWhenVisible(app, 'service.modes.guided', 'list');
  await selectProcedure(app, 'parkingBrakeOpen');
  await saveWhenVisible(app, 'service.checklist.title', 'disconnected');
});

test('unbound procedures', async ({ app, page }) => {
  await app.openApp({ url: '/service', vehicles: [createVehicle({ year: 2010 })] });
  await saveWhenVisible(app, 'service.list.other', 'list-unbound');
  await page.goto('/service/batteryRegistration');
  await saveWhenVisible(app, 'service.unavailable.message', 'unbound');
});

test('parked regeneration and a lost link', async ({ app }) => {
  await openProcedure(app, 'dpfRegeneration');
  await app.saveScreenshot('service-checklist');
  await app.getButton('service.actions.start').click();
  await saveWhenVisible(app, 'service.confirmationTitle', 'confirmation');
  await app.getSheetButton('service.actions.confirmStart').click();
  await saveWhenVisible(app, 'procedures.steps.prepareRegeneration.title', 'preparation');
  await app.getButton('common.continue').click();
  await app.getByRole('progressbar', 'service.run.sootRemoved').waitFor();
  await setSootMass(app, 11.2);
  await app.saveScreenshot('service-regeneration');

  await app.dropLink();
  await saveWhenVisible(app, 'errors.connectionLost.title', 'link-lost');
  await app.getButton('common.done').click();
  await app.getButton('connection.actions.reconnect').click();
  await app.getButton('common.done').click();
  await saveWhenVisible(app, 'service.interruption.title', 'interruption-prompt');
});

test('guided drive and cancelling', async ({ app }) => {
  await openProcedure(app, 'dpfRegenerationDrive');
  await startWithConfirmation(app);
  await app.getButton('common.continue').click();
  await app.getByRole('progressbar', 'service.run.sootRemoved').waitFor();
  await setSootMass(app, 14);
  await app.page.getByText(/^1[34][.,]\d$/).waitFor();
  await app.saveScreenshot('service-drive');
  await app.setScenario({ isIgnitionOn: false });
  await saveWhenVisible(app, 'service.run.noResponse', 'drive-no-response');
  await app.getButton('common.cancel').click();
  await saveWhenVisible(app, 'service.states.aborted', 'cancelled');
});

test('failed precondition, then success', async ({ app }) => {
  await openProcedure(app, 'inspectionReset', { voltage: 11.8 });
  await app.saveScreenshot('service-checklist-failed');
  await app.getButton('service.actions.start').click();
  await saveWhenVisible(app, 'service.states.failed', 'failed');
  await app.setScenario({ voltage: null });
  await app.getButton('common.retry').click();
  await app.getButton('service.actions.start').click();
  await saveWhenVisible(app, 'service.result.success', 'succeeded');
});

test('manual reset', async ({ app }) => {
  await openProcedure(app, 'oilServiceReset');
  await app.getButton('service.actions.start').click();
  await saveWhenVisible(app, 'procedures.steps.manualReset.title', 'manual-steps');
});

test('open parking brake', async ({ app, page }) => {
  await openProcedure(app, 'parkingBrakeOpen');
  await startWithConfirmation(app);
  await app.getButton('common.continue').click();
  await saveWhenVisible(app, 'procedures.steps.retractMotors.title', 'brake-opening');
  await saveWhenVisible(app, 'service.result.success', 'brake-open');
  for (const tab of ['garage', 'vehicle']) {
    await page.goto(`/${tab}`);
    await saveWhenVisible(app, 'service.openBrake.title', `brake-${tab}`);
  }
});

test('battery form', async ({ app }) => {
  await openProcedure(app, 'batteryRegistration');
  await app.getField('service.battery.capacity').fill('680');
  await app.getButton('service.actions.start').click();
  await saveWhenVisible(app, 'service.inputErrors.technology', 'battery-form');
});

test('tyre sensors', async ({ app }) => {
  await openProcedure(app, 'tireSensorRegistration', { car: 'chr' });
  await saveWhenVisible(app, 'service.sensors.note', 'sensor-form');
  await app.getByRole('textbox', 'service.sensors.id', { number: 1 }).fill('A1B2C3D');
  await app.getButton('service.actions.start').click();
  await saveWhenVisible(app, 'service.result.success', 'sensors-registered');
  await app.getButton('common.done').click();
  await selectProcedure(app, 'tireSensorReading');
  await app.getButton('service.actions.start').click();
  await saveWhenVisible(app, 'service.result.success', 'sensor-readings');
});

test('brake inspection', async ({ app }) => {
  await openProcedure(app, 'brakeInspection', { car: 'prius' });
  await app.getButton('service.actions.start').click();
  await app.getButton('common.continue').click();
  for (const stepId of [
    'brakePedal',
    'parkingBrakeSwitch',
    'steeringAngle',
    'wheelSpeeds',
  ] as const) {
    await saveWhenVisible(app, `procedures.steps.${stepId}.title`, `inspection-${stepId}`);
    await app.getButton('service.actions.skipStep').click();
  }
  await saveWhenVisible(app, 'service.states.failed', 'inspection-result');
});
