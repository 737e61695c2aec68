import type { AdapterDriver } from '../../adapter/adapterDriver';
import { isReadOnlyRequest } from '../../adapter/requestPolicy';
import { NoResponseError } from '../../protocol/errors';
import type { ConnectedCar } from '../connection/connectedCar';

/**
 * Returns `car` with a driver that sends an unanswered physical read a second time. It is for a
 * module that has just answered, where one lost frame could hide a crash count or a foreign VIN.
 */
export function repeatUnansweredReads({ connection, vehicle }: ConnectedCar): ConnectedCar {
  const { driver } = connection;
  const repeatingDriver: AdapterDriver = {
    async sendRequest(address, payload, options) {
      try {
        return await driver.sendRequest(address, payload, options);
      } catch (error) {
        if (!(error instanceof NoResponseError) || !isReadOnlyRequest(payload)) throw error;
        return driver.sendRequest(address, payload, options);
      }
    },
    sendObdRequest: driver.sendObdRequest.bind(driver),
    sendFunctionalRequest: driver.sendFunctionalRequest.bind(driver),
    readSupplyVoltage: driver.readSupplyVoltage.bind(driver),
  };
  return { connection: { ...connection, driver: repeatingDriver }, vehicle };
}
