import { ConnectionBusyError } from '@/lib/operations/connection/connectionBusyError';

import { connectSimulatedCar } from '../../support/connectSimulatedCar';

describe('a connection', () => {
  it('reports a lost link to its listeners', async () => {
    const { connection, transport } = await connectSimulatedCar();
    const listener = jest.fn();
    connection.addStateListener(listener);
    transport.dropLink();
    expect(listener.mock.calls).toEqual([[{ status: 'lost', activity: null }]]);
  });

  it('neither uses nor closes the link of its successor', async () => {
    const { connection, transport, connect } = await connectSimulatedCar();
    transport.dropLink();
    await connect();
    await connection.disconnect();
    await expect(connection.driver.readSupplyVoltage()).rejects.toMatchObject({
      code: 'connectionLost',
    });
    expect(transport.isConnected()).toBe(true);
  });

  it('refuses a second exclusive activity', async () => {
    const { connection } = await connectSimulatedCar();
    const result = connection.runExclusive('write', () =>
      connection.runExclusive('clear', () => Promise.resolve()),
    );
    await expect(result).rejects.toThrow(ConnectionBusyError);
  });

  it('releases the lock after an activity fails', async () => {
    const { connection } = await connectSimulatedCar();
    const result = connection.runExclusive('write', () => Promise.reject(new Error('Task failed')));
    await expect(result).rejects.toThrow('Task failed');
    expect(connection.getState().activity).toBeNull();
  });
});
