import { formatBytes, parseBytes } from '../bytes';
import type { Bytes } from '../bytes';
import type { RecordTable, RecordValue } from './ecuDefinition';
import type { SimulatedEcu } from './simulatedEcu';

/** The records of one ECU that one service reads, by identifier. */
export class RecordStore {
  private readonly values = new Map<number, RecordValue>();

  constructor(
    private readonly ecu: SimulatedEcu,
    table: RecordTable = {},
  ) {
    for (const [identifier, value] of Object.entries(table)) {
      if (value !== undefined) this.set(Number(identifier), value);
    }
  }

  /** Returns upper-case hex without spaces, or null when the ECU has no such record. */
  getHex(identifier: number): string | null {
    const value = this.values.get(identifier);
    if (value === undefined) return null;
    const hex = typeof value === 'string' ? value : value(this.ecu.car.getReadings(), this.ecu);
    return formatBytes(parseBytes(hex));
  }

  set(identifier: number, value: RecordValue): void {
    this.values.set(identifier, value);
  }

  /** Does nothing when the ECU has no such record. */
  replaceRecord(identifier: number, hex: string): void {
    if (this.values.has(identifier)) this.set(identifier, hex);
  }

  /** Stores the data of an accepted write request, unless the ECU discards writes. */
  applyWrite(identifier: number, data: Bytes): void {
    if (!this.ecu.discardsWrites) this.set(identifier, formatBytes(data));
    this.ecu.writes.emit(identifier);
  }

  delete(identifier: number): void {
    this.values.delete(identifier);
  }

  listIdentifiers(): number[] {
    return [...this.values.keys()];
  }
}
