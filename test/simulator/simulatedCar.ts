import type { CanFrame } from './bus/canFrame';
import { IsoTpEndpoint } from './bus/isoTpEndpoint';
import { createPreCanMessages, isPreCanRequestValid } from './bus/preCanMessages';
import type { Bytes } from './bytes';
import { computeReadings, DEFAULT_CAR_STATE } from './carState';
import type { CarReadings, CarState } from './carState';
import type { CarDefinition } from './cars/carDefinition';
import { SimulatedEcu } from './ecu/simulatedEcu';
import { Emitter } from './emitter';
import { FRAME_INTERVAL_MS } from './linkModel';
import type { Scheduler } from './scheduler';

/** The ECUs of one car, the buses at its diagnostic socket and its physical state. */
export class SimulatedCar {
  readonly state: CarState;
  readonly protocol: number;
  readonly ecus: readonly SimulatedEcu[];
  /** The frames that the ECUs send. */
  readonly canFrames = new Emitter<CanFrame>();
  /** The K-line or J1850 messages that the ECUs send. */
  readonly preCanMessages = new Emitter<Bytes>();
  private readonly endpoints: readonly IsoTpEndpoint[];

  constructor(
    readonly definition: CarDefinition,
    readonly scheduler: Scheduler,
  ) {
    this.state = { ...DEFAULT_CAR_STATE, odometerKm: definition.odometerKm };
    this.protocol = definition.protocol;
    this.ecus = definition.ecus.map((ecuDefinition) => new SimulatedEcu(ecuDefinition, this));
    this.endpoints = this.ecus.flatMap((ecu) =>
      ecu.definition.addresses.map((address) => new IsoTpEndpoint(address, ecu, scheduler)),
    );
  }

  setState(changes: Partial<CarState>): void {
    Object.assign(this.state, changes);
    if (!this.state.isIgnitionOn) for (const ecu of this.ecus) ecu.endSession();
  }

  getReadings(): CarReadings {
    return computeReadings(this.state, this.scheduler.clock.getMonotonicTimeMs());
  }

  findEcu(name: string): SimulatedEcu | undefined {
    return this.ecus.find(({ definition }) => definition.name === name);
  }

  getEcu(name: string): SimulatedEcu {
    const ecu = this.findEcu(name);
    if (ecu) return ecu;
    const names = this.ecus.map(({ definition }) => definition.name).join(', ');
    throw new Error(`ECU name "${name}" is not one of: ${names}`);
  }

  answersObdRequests(): boolean {
    return this.state.isIgnitionOn && this.ecus.some((ecu) => ecu.definition.pids && !ecu.isSilent);
  }

  receiveCanFrame(frame: CanFrame): void {
    for (const endpoint of this.endpoints) endpoint.receiveFrame(frame);
  }

  receivePreCanRequest(header: number | null, request: Bytes): void {
    if (!isPreCanRequestValid(this.protocol, header, request)) return;
    for (const ecu of this.ecus) {
      const { preCanAddress } = ecu.definition;
      if (preCanAddress === undefined) continue;
      ecu.receiveRequest(request, true, (response) =>
        this.sendPreCanMessages(createPreCanMessages(this.protocol, preCanAddress, response)),
      );
    }
  }

  private sendPreCanMessages([message, ...laterMessages]: Bytes[]): void {
    if (!message) return;
    this.scheduler.scheduleEvent(FRAME_INTERVAL_MS, () => this.sendPreCanMessages(laterMessages));
    this.preCanMessages.emit(message);
  }
}
