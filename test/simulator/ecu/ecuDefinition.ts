import type { CanAddress } from '../bus/canFrame';
import type { Bytes } from '../bytes';
import type { CarReadings } from '../carState';
import type { SimulatedEcu } from './simulatedEcu';

/** Hex bytes, or a function that computes them for each read. */
export type RecordValue = string | ((readings: CarReadings, ecu: SimulatedEcu) => string);
export type RecordTable = Readonly<Partial<Record<number, RecordValue>>>;

/**
 * Takes the request without its service identifier. Returns the positive response as hex without
 * its service identifier, a negative response code, or null for no response.
 */
export type ServiceHandler = (parameters: Bytes, ecu: SimulatedEcu) => string | number | null;
export type ServiceTable = Readonly<Record<number, ServiceHandler>>;

/** Handles `31 <subFunction> <routine> <options>`. Returns status hex or a negative response code. */
export type RoutineHandler = (subFunction: number, options: Bytes) => string | number;

export interface ObdFault {
  /** For example `P0401`. */
  code: string;
  /** Whether mode 07 reports it instead of mode 03. */
  isPending?: boolean;
  isLampOn?: boolean;
  /** Hex by PID. */
  freezeFrame?: Readonly<Record<number, string>>;
}

export interface MakerFault {
  /** The DTC bytes as hex. */
  code: string;
  status: number;
  /** Hex that follows the status byte in the response to `19 04`. */
  snapshot?: string;
  /** Hex that follows the status byte in the response to `19 06`. */
  extendedData?: string;
}

/** One fault, as OBD-II reports it, as the maker's protocol reports it, or both. */
export interface SimulatedFault {
  obd?: ObdFault;
  maker?: MakerFault;
  returnsAfterClear?: boolean;
}

export interface WriteRules {
  /** The data identifiers (service 2E) or local identifiers (service 3B) that can be written. */
  identifiers: readonly number[];
  /** The diagnostic session that a write requires. */
  session?: number;
  requiresLogin?: boolean;
  /** Whether F198 and F199 must be written in the session first. */
  requiresWorkshopCode?: boolean;
}

export interface EcuDefinition {
  /** The key for `SimulatedCar.getEcu`. */
  name: string;
  /** Empty for a module that ISO-TP on the diagnostic socket cannot reach. */
  addresses: readonly CanAddress[];
  /** The source address on K-line or J1850. */
  preCanAddress?: number;
  services: ServiceTable;
  /** The sessions that service 10 accepts. The default is 01 and 03. */
  sessions?: readonly number[];
  /** OBD-II mode 01, without the bitmaps of supported PIDs. */
  pids?: RecordTable;
  /** OBD-II mode 06: whole 9-byte test records by monitor. */
  monitorResults?: RecordTable;
  /** OBD-II mode 09. */
  vehicleInformation?: RecordTable;
  /** Service 22. */
  dataIdentifiers?: RecordTable;
  /** Service 21. */
  localIdentifiers?: RecordTable;
  /** Service 1A. */
  identificationOptions?: RecordTable;
  /** Service 31. Each ECU creates its own handlers, which hold the state of a routine. */
  routines?: Readonly<Record<number, (ecu: SimulatedEcu) => RoutineHandler>>;
  /** How many data identifiers one request may hold. The default is 1. */
  maxIdentifierCount?: number;
  faults?: readonly SimulatedFault[];
  statusAvailabilityMask?: number;
  writeRules?: WriteRules;
  loginCode?: number;
  responseDelayMs?: number;
  /** The services that are answered with `7F xx 78` first. */
  pendingServices?: readonly number[];
  flowControl?: { blockSize: number; separationTimeMs: number };
  paddingByte?: number;
  acceptsShortFrames?: boolean;
}
