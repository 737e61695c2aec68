import { lookupQuerySchema, type RegisteredVehicle } from '../../../contract/registration.ts';
import { createUnavailableError, HttpError } from '../errors.ts';
import { IP_LIMITED_ROUTE, runWithinAddressLimit } from '../rateLimits.ts';
import type { ServerContext } from '../serverContext.ts';
import { getAccount } from './authentication.ts';
import type { TypedServer } from './typedServer.ts';

async function lookUpVehicle(
  { registrationLookup, settings }: ServerContext,
  registration: string,
): Promise<RegisteredVehicle | null> {
  try {
    const signal = AbortSignal.timeout(settings.LOOKUP_TIMEOUT_MS);
    return await registrationLookup.findVehicle(registration, signal);
  } catch (error) {
    throw createUnavailableError('The registration lookup', error);
  }
}

export function addVehicleRoutes(server: TypedServer, context: ServerContext): void {
  server.get(
    '/vehicles/lookup',
    { config: IP_LIMITED_ROUTE, schema: { querystring: lookupQuerySchema } },
    async (request): Promise<RegisteredVehicle> => {
      const { email } = getAccount(request);
      const { reg } = request.query;
      const vehicle = await runWithinAddressLimit(context, { action: 'lookUpVehicle', email }, () =>
        lookUpVehicle(context, reg),
      );
      if (vehicle) return vehicle;
      throw new HttpError({ code: 'vehicleNotFound', message: `No vehicle has reg "${reg}"` });
    },
  );
}
