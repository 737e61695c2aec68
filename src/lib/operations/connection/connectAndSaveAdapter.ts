import { saveAdapter } from '../../db/adapters';
import type { ConnectContext, ConnectRequest } from './connectRequest';
import { connectVehicle } from './connectVehicle';
import type { VehicleConnection } from './vehicleConnection';

/** A failure to save the adapter is only logged, so that a car can be read with a full disk. */
export async function connectAndSaveAdapter(
  context: Required<ConnectContext>,
  request: ConnectRequest,
): Promise<VehicleConnection> {
  const connection = await connectVehicle(context, request);
  const adapter = { ...connection.adapter, lastUsedAt: context.clock.getTimeMs() };
  await saveAdapter(context.database, adapter).catch((error: unknown) =>
    request.trafficLog.addEntry('event', `saveAdapter failed: ${String(error)}`),
  );
  return connection;
}
