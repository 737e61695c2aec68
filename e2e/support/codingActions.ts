import type { SettingName, SettingValue } from '@/lib/catalog/coding/settingDefinition';

import type { InitialState } from '../../test/support/initialState';
import type { AppPage } from './appPage';
import { openConnectedApp } from './connectCar';

export async function openCustomize(app: AppPage, initialState: InitialState = {}) {
  const vehicle = await openConnectedApp(app, {
    url: '/customize',
    account: 'pro',
    ...initialState,
  });
  await app.getField('customize.search').waitFor();
  return vehicle;
}

export async function chooseValue(app: AppPage, name: SettingName, value: SettingValue) {
  await app.getByRole('button', `carSettings.${name}.title`).click();
  await app.getByRole('radio', `settingValues.${value}`).click();
}

export async function requestWrite(app: AppPage, name: SettingName, value: SettingValue) {
  await chooseValue(app, name, value);
  await app.getSheetButton('customize.sheet.write').click();
}

export function getClusterCoding(app: AppPage) {
  return app.page.evaluate(() =>
    telltale.services.transport.car.getEcu('cluster').dataIdentifiers.getHex(0x0600),
  );
}

export async function dropLinkDuringNextWrite(app: AppPage) {
  await app.page.evaluate(() => void telltale.services.transport.dropLinkDuringNextWrite());
}
