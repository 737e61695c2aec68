import type { AdapterTransport, DiscoveredAdapter } from '@/lib/adapter/adapterTransport';
import { COMMAND_TERMINATOR, INTERRUPT_TEXT, ReplyBuffer } from '@/lib/adapter/replyBuffer';
import type { Clock } from '@/lib/device/clock';
import { LinkError } from '@/lib/protocol/errors';

import { ADAPTER_MODELS, hasDefect } from './simulator/adapterModels';
import type { AdapterModelId } from './simulator/adapterModels';
import { CARS } from './simulator/cars';
import type { CarId } from './simulator/cars';
import type { CarDefinition } from './simulator/cars/carDefinition';
import { Elm327 } from './simulator/elm327/elm327';
import type { ResetKind } from './simulator/elm327/elm327';
import { Emitter } from './simulator/emitter';
import { LinkFaultQueue, occursAfterCommand } from './simulator/linkFaults';
import type { LinkFault } from './simulator/linkFaults';
import { LINK_MODELS } from './simulator/linkModel';
import type { LinkModelId } from './simulator/linkModel';
import { Scheduler } from './simulator/scheduler';
import { SimulatedCar } from './simulator/simulatedCar';

export interface FakeAdapterOptions {
  clock: Clock;
  /** The default is the Golf, with the ignition on and the engine off. */
  car?: CarId | CarDefinition;
  /** The default is the Telltale Link and a genuine third-party adapter. */
  nearbyAdapters?: readonly AdapterModelId[];
  /** The default is `typical`. */
  link?: LinkModelId;
}

export type BluetoothObstacle =
  'bluetoothOff' | 'bluetoothUnsupported' | 'locationOff' | 'permissionDenied';

interface Connection {
  elm327: Elm327;
  replyBuffer: ReplyBuffer;
  removeOutputListener: () => void;
}

const CHUNK_SIZES = [20, 1, 7, 20, 3, 13];
const DEFAULT_LATE_REPLY_DELAY_MS = 3500;
const STRONGEST_RSSI = -48;
const RSSI_STEP = 9;

/** An `AdapterTransport` to simulated ELM327 adapters that are plugged into a simulated car. */
export class FakeAdapter implements AdapterTransport {
  /** Every command passed to `send`. */
  readonly commandLog: string[] = [];
  car: SimulatedCar;
  nearbyAdapters: readonly AdapterModelId[];
  /** Makes `scan` fail with this code, and `connect` too unless it is `locationOff`. */
  bluetoothObstacle: BluetoothObstacle | null = null;
  /** While true, the link stays up but carries no text in either direction. */
  isSilent = false;
  private readonly scheduler: Scheduler;
  private readonly replies = new Emitter<string>();
  private readonly disconnections = new Emitter<undefined>();
  private readonly faults = new LinkFaultQueue();
  /** An adapter stays powered between connections, so it keeps its settings. */
  private readonly poweredAdapters = new Map<AdapterModelId, Elm327>();
  private connection: Connection | null = null;
  private replyFault: LinkFault | null = null;
  private chunkCount = 0;

  constructor({ clock, car = 'golf', nearbyAdapters, link = 'typical' }: FakeAdapterOptions) {
    this.scheduler = new Scheduler(clock, LINK_MODELS[link]);
    this.nearbyAdapters = nearbyAdapters ?? ['telltaleLink', 'genuine'];
    this.car = this.createCar(car);
  }

  async scan(
    onAdapterFound: (adapter: DiscoveredAdapter) => void,
    signal: AbortSignal,
  ): Promise<void> {
    await this.waitForRoundTrip();
    this.assertNoObstacle();
    if (signal.aborted) return;
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    this.nearbyAdapters.forEach((id, index) => {
      const { name, transport } = ADAPTER_MODELS[id];
      onAdapterFound({ id, name, transport, rssi: STRONGEST_RSSI - index * RSSI_STEP });
    });
    await aborted;
  }

  async connect(adapterId: string): Promise<void> {
    this.closeConnection();
    if (this.bluetoothObstacle !== 'locationOff') this.assertNoObstacle();
    const modelId = this.nearbyAdapters.find((id) => id === adapterId);
    if (!modelId) throw new LinkError('connectionFailed', `adapterId "${adapterId}" is not nearby`);

    const connection = this.openConnection(modelId);
    await this.waitForRoundTrip();
    if (this.connection !== connection) {
      throw new LinkError('connectionFailed', `Connecting to "${adapterId}" was cancelled`);
    }
    if (hasDefect(connection.elm327.model, 'printsNoise')) connection.elm327.reset('banner');
  }

  send(command: string): Promise<void> {
    if (!this.connection) return this.writeText(command, null);
    this.commandLog.push(command);
    return this.writeText(command + COMMAND_TERMINATOR, this.faults.takeDueFault(command));
  }

  sendInterrupt(): Promise<void> {
    return this.writeText(INTERRUPT_TEXT, null);
  }

  disconnect(): Promise<void> {
    this.closeConnection();
    return Promise.resolve();
  }

  addReplyListener(listener: (reply: string) => void): () => void {
    return this.replies.addListener(listener);
  }

  addDisconnectListener(listener: () => void): () => void {
    return this.disconnections.addListener(listener);
  }

  isConnected(): boolean {
    return this.connection !== null;
  }

  /** Moves the adapters to a new car in its default state, which drops the link. */
  setCar(car: CarId | CarDefinition): void {
    this.car = this.createCar(car);
    this.poweredAdapters.clear();
    this.dropLink();
  }

  setLink(link: LinkModelId): void {
    this.scheduler.link = LINK_MODELS[link];
  }

  dropLink(): void {
    if (!this.connection) return;
    this.closeConnection();
    this.disconnections.emit(undefined);
  }

  /**
   * Drops the link once, after an ECU has stored a record and before its response arrives.
   * Returns a function that cancels this.
   */
  dropLinkDuringNextWrite(): () => void {
    const cancelDrop = (): void => subscriptions.forEach((removeListener) => removeListener());
    const subscriptions = this.car.ecus.map((ecu) =>
      ecu.writes.addListener(() => {
        cancelDrop();
        this.replyFault = { kind: 'dropLink' };
      }),
    );
    return cancelDrop;
  }

  resetAdapter(kind: ResetKind = 'banner'): void {
    this.connection?.elm327.reset(kind);
  }

  injectFault(fault: LinkFault): void {
    this.faults.addFault(fault);
  }

  private createCar(car: CarId | CarDefinition): SimulatedCar {
    return new SimulatedCar(typeof car === 'string' ? CARS[car] : car, this.scheduler);
  }

  private assertNoObstacle(): void {
    const obstacle = this.bluetoothObstacle;
    if (obstacle) throw new LinkError(obstacle, `bluetoothObstacle is "${obstacle}"`);
  }

  private waitForRoundTrip(): Promise<void> {
    return new Promise((resolve) => {
      this.scheduler.scheduleEvent(this.scheduler.link.roundTripMs, resolve);
    });
  }

  private openConnection(modelId: AdapterModelId): Connection {
    const elm327 =
      this.poweredAdapters.get(modelId) ??
      new Elm327(ADAPTER_MODELS[modelId], this.car, this.scheduler);
    this.poweredAdapters.set(modelId, elm327);
    const removeOutputListener = elm327.output.addListener((text) => this.forwardOutput(text));
    this.connection = { elm327, replyBuffer: new ReplyBuffer(), removeOutputListener };
    return this.connection;
  }

  private closeConnection(): void {
    this.connection?.removeOutputListener();
    this.connection?.elm327.cancelOperation();
    this.connection = null;
    this.replyFault = null;
  }

  /** Calls `onArrival` after the one-way latency, unless the link has closed or is silent. */
  private scheduleDelivery(connection: Connection, onArrival: () => void): void {
    this.scheduler.scheduleEvent(this.scheduler.link.roundTripMs / 2, () => {
      if (this.connection === connection && !this.isSilent) onArrival();
    });
  }

  private writeText(text: string, fault: LinkFault | null): Promise<void> {
    const { connection } = this;
    if (!connection) return Promise.reject(new LinkError('connectionLost', 'No open connection'));
    this.scheduleDelivery(connection, () => {
      if (fault && !occursAfterCommand(fault)) {
        this.applyFault(connection, fault, '');
        return;
      }
      this.replyFault ??= fault;
      connection.elm327.receiveText(text);
    });
    return Promise.resolve();
  }

  private forwardOutput(text: string): void {
    const { connection, replyFault } = this;
    this.replyFault = null;
    if (!connection) return;
    if (replyFault) this.applyFault(connection, replyFault, text);
    else this.deliverText(connection, text);
  }

  private applyFault(connection: Connection, fault: LinkFault, reply: string): void {
    const { kind, delayMs = DEFAULT_LATE_REPLY_DELAY_MS } = fault;
    if (kind === 'dropLink') {
      this.dropLink();
    } else if (kind === 'reset' || kind === 'lowVoltageReset') {
      this.resetAdapter(kind === 'reset' ? 'banner' : 'lowVoltage');
    } else if (kind === 'lateReply') {
      this.scheduler.clock.startTimer(delayMs, () => this.deliverText(connection, reply));
    } else if (kind === 'bufferFull') {
      this.deliverText(connection, `${reply.slice(0, reply.length / 2)}BUFFER FULL\r\r>`);
    }
  }

  private deliverText(connection: Connection, text: string): void {
    this.scheduleDelivery(connection, () => {
      for (let offset = 0; offset < text.length; this.chunkCount += 1) {
        const chunkSize = CHUNK_SIZES[this.chunkCount % CHUNK_SIZES.length] ?? 1;
        const replies = connection.replyBuffer.appendChunk(text.slice(offset, offset + chunkSize));
        for (const reply of replies) this.replies.emit(reply);
        offset += chunkSize;
      }
    });
  }
}
