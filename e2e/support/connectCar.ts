import { ADAPTER_MODELS } from '../../test/simulator/adapterModels';
import { DEFAULT_ADAPTER_ID, resolveConnectedState } from '../../test/support/connectedState';
import type { InitialState } from '../../test/support/initialState';
import type { AppPage } from './appPage';

export async function selectAdapter(app: AppPage, adapterId = DEFAULT_ADAPTER_ID) {
  await app.page.getByRole('button', { name: ADAPTER_MODELS[adapterId].name }).click();
}

/** Presses the current screen's "Connect", connects to the active vehicle and returns there. */
export async function connectCar(app: AppPage, nickname: string, adapterId = DEFAULT_ADAPTER_ID) {
  await app.getButton('connection.actions.connect').click();
  await selectAdapter(app, adapterId);
  const disconnectButton = app.getButton('connection.actions.disconnect');
  await disconnectButton.waitFor();
  await app
    .getButton('common.done')
    .or(app.getButton('connection.match.adopt'))
    .or(app.page.getByRole('button', { name: nickname }))
    .click();
  await disconnectButton.waitFor({ state: 'hidden' });
}

/**
 * Like `openApp`, with the scenario's car saved as the active vehicle and connected. `url` must be
 * a screen with a "Connect" button. The link is instant unless the scenario sets one.
 */
export async function openConnectedApp(app: AppPage, initialState: InitialState = {}) {
  const { vehicle, vehicles, adapterId } = resolveConnectedState(initialState);
  const scenario = { link: 'instant' as const, ...initialState.scenario };
  await app.openApp({ url: '/vehicle', ...initialState, vehicles, scenario });
  await connectCar(app, vehicle.nickname, adapterId);
  return vehicle;
}
