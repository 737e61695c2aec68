import { isPositiveResponse } from '../../adapter/responseMatching';
import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import type { ModuleLocation } from '../../db/modules';
import { NegativeResponseError, NoResponseError, readOptional } from '../../protocol/errors';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import { encodeDiagnosticSessionControl } from '../../protocol/uds/diagnosticSessionControl';
import type { ConnectedCar } from '../connection/connectedCar';
import { isSessionRequired } from '../diagnostics/moduleChannel';
import type { RecordRequest } from './recordRequests';

/** Sends reads, and keeps the addressing and the session that each module turned out to need. */
export class RequestSender {
  private readonly pidAddressing = new Map<string, 'physical' | 'functional'>();
  private readonly openSessions = new Map<string, ModuleAddress>();

  constructor(private readonly car: ConnectedCar) {}

  /** Resolves to the positive response. */
  async sendRequest(
    { module, service }: RecordRequest,
    payload: Uint8Array,
    expectedResponseLength?: number,
  ): Promise<Uint8Array> {
    const { address, canAddress } = module;
    const addressing = service === 'pid' ? this.pidAddressing.get(address) : 'physical';
    if (!canAddress || addressing === 'functional') {
      return this.sendFunctionalRequest(module, payload);
    }

    const sendPhysicalRequest = (): Promise<Uint8Array> =>
      this.car.connection.driver.sendRequest(canAddress, payload, { expectedResponseLength });
    if (service !== 'pid') {
      return this.sendRequestInSession(module, canAddress, sendPhysicalRequest);
    }
    if (addressing === 'physical') return sendPhysicalRequest();

    // A physical request returns sooner, but OBD-II obliges a module to answer functional ones only.
    const physicalResponse = await readOptional(sendPhysicalRequest);
    const response = physicalResponse ?? (await this.sendFunctionalRequest(module, payload));
    // The first physical request can have failed for a reason that has since passed.
    const isPhysical = (physicalResponse ?? (await readOptional(sendPhysicalRequest))) !== null;
    this.pidAddressing.set(address, isPhysical ? 'physical' : 'functional');
    return response;
  }

  /** Never rejects, since a session also ends by timeout. */
  async closeSessions(): Promise<void> {
    const { session } = getDiagnosticProfile(this.car.vehicle);
    if (!session) return;
    for (const canAddress of this.openSessions.values()) {
      await this.selectSession(canAddress, session.defaultSessionType).catch(() => undefined);
    }
    this.openSessions.clear();
  }

  private async sendFunctionalRequest(
    module: ModuleLocation,
    payload: Uint8Array,
  ): Promise<Uint8Array> {
    const responses = await this.car.connection.driver.sendObdRequest(payload);
    const response = responses
      .filter(isPositiveResponse)
      .find(({ sourceId }) => sourceId === module.emissionSourceId);
    if (!response) throw new NoResponseError(`Module ${module.address} sent no data for mode 01`);
    return response.payload;
  }

  /**
   * Opens the family's session when a module asks for it. An engine or gearbox also gets it after
   * its first refusal of any kind. Brakes and steering do not, because the car can be moving.
   */
  private async sendRequestInSession(
    module: ModuleLocation,
    canAddress: ModuleAddress,
    send: () => Promise<Uint8Array>,
  ): Promise<Uint8Array> {
    try {
      return await send();
    } catch (error) {
      const { session } = getDiagnosticProfile(this.car.vehicle);
      if (!session || !(error instanceof NegativeResponseError)) throw error;
      const isFirstPowertrainRefusal =
        module.emissionSourceId !== null && !this.openSessions.has(module.address);
      if (!isFirstPowertrainRefusal && !isSessionRequired(error)) throw error;
      this.openSessions.set(module.address, canAddress);
      await this.selectSession(canAddress, session.sessionType);
      return send();
    }
  }

  private selectSession(canAddress: ModuleAddress, sessionType: number): Promise<Uint8Array> {
    return this.car.connection.driver.sendRequest(
      canAddress,
      encodeDiagnosticSessionControl(sessionType),
    );
  }
}
