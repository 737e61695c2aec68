import { formatHexNumber } from '../../protocol/hex';
import { formatModuleAddress, type ModuleAddress } from '../../protocol/moduleAddress';
import { getByteCount, type IntegerFormat, type SignalLayout } from '../../protocol/signal';
import type { PlatformCode } from '../vehicles/platforms';
import type { QuantityId } from './quantities';

export const PERCENT_PER_BYTE = 100 / 255;
export const KILOPASCALS_PER_PSI = 6.894757;

/**
 * How a record is read: OBD-II mode 01, service 22, service 21 or `2C 10`. The record of
 * `faultSummary` is derived from the module's fault list: the fault count, then the lamp state.
 */
export type RecordService = 'pid' | 'did' | 'localId' | 'measurement' | 'faultSummary';

export type EngineType = 'petrol' | 'diesel';

/** Restricts a definition where the same request means something else on other cars. */
interface Applicability {
  platforms?: readonly PlatformCode[];
  /** Model names as the catalog spells them. */
  models?: readonly string[];
  excludedModels?: readonly string[];
  engineType?: EngineType;
}

export type RowOptions = Applicability & Partial<Omit<SignalLayout, 'format' | 'scale' | 'offset'>>;

/**
 * `scale` and `offset` give the canonical unit of the quantity. Without options the field is the
 * whole record.
 */
export type ParameterRow = readonly [
  identifier: number,
  quantity: QuantityId,
  format: IntegerFormat,
  scale?: number,
  offset?: number,
  options?: RowOptions,
];

export interface ParameterDefinition extends Applicability, SignalLayout {
  /** Such as `710.2A07.batteryVoltage`. Definitions with one id are layouts of one parameter. */
  id: string;
  quantity: QuantityId;
  /** Null for a standard PID, which any emission module can support. */
  address: ModuleAddress | null;
  service: RecordService;
  identifier: number;
}

/** `sharedOptions` apply to each of `rows` unless the row has its own value. */
export function defineParameters(
  address: ModuleAddress | null,
  service: RecordService,
  rows: readonly ParameterRow[],
  sharedOptions: RowOptions = {},
): ParameterDefinition[] {
  const moduleName = address ? formatModuleAddress(address) : 'obd';
  return rows.map(([identifier, quantity, format, scale = 1, offset = 0, rowOptions]) => {
    const options = { byteOffset: 0, ...sharedOptions, ...rowOptions };
    const identifierHex = formatHexNumber(identifier, identifier > 0xff ? 4 : 2);
    const id = `${moduleName}.${identifierHex}.${quantity}`;
    const lengths = [options.byteOffset + getByteCount(format)];
    return {
      id,
      quantity,
      address,
      service,
      identifier,
      format,
      scale,
      offset,
      lengths,
      ...options,
    };
  });
}

/** Options for a field at `byteOffset` in a record that has one of `lengths`. */
export function locateField(byteOffset: number, ...lengths: number[]): RowOptions {
  return { byteOffset, lengths };
}

export function defineAirbagStatus(airbagAddress: ModuleAddress): ParameterDefinition[] {
  return defineParameters(airbagAddress, 'faultSummary', [
    [0, 'airbagFaultCount', 'u8', 1, 0, locateField(0, 1, 2)],
    [0, 'airbagLamp', 'u8', 1, 0, locateField(1, 2)],
  ]);
}
