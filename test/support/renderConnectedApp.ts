import { act, waitFor } from 'expo-router/testing-library';

import { ADAPTER_MODELS } from '../simulator/adapterModels';
import { DEFAULT_ADAPTER_ID, resolveConnectedState } from './connectedState';
import { advanceTime, renderApp, type RenderAppOptions } from './renderApp';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const CONNECT_TIMEOUT_MS = 30_000;

/** Connects through the connection store, without opening the Connect screen. */
export async function connectApp(app: RenderedApp, adapterId = DEFAULT_ADAPTER_ID) {
  const store = app.getStores().connection;
  const { name, transport } = ADAPTER_MODELS[adapterId];
  act(() => void store.getState().connect({ id: adapterId, name, transport }));
  await waitFor(() => expect(store.getState().attempt).toBeNull(), { timeout: CONNECT_TIMEOUT_MS });
  await advanceTime(0);
}

/** Like `renderApp`, with the scenario's car saved as the active `vehicle` and connected. */
export async function renderConnectedApp(options: RenderAppOptions = {}) {
  const { vehicle, vehicles, adapterId } = resolveConnectedState(options);
  const app = await renderApp({ ...options, vehicles });
  await connectApp(app, adapterId);
  act(() => app.getStores().connection.getState().confirmVehicle(vehicle));
  return { ...app, vehicle };
}
