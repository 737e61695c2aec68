/**
 * - `dropLink`: the Bluetooth link ends.
 * - `reset`, `lowVoltageReset`: the adapter loses its settings and prints its banner or `LV RESET`.
 * - `noReply`: the command or its reply is lost.
 * - `lateReply`: the reply arrives `delayMs` late.
 * - `bufferFull`: the reply ends halfway with `BUFFER FULL`.
 */
export type LinkFaultKind =
  'dropLink' | 'reset' | 'lowVoltageReset' | 'noReply' | 'lateReply' | 'bufferFull';

/** A fault that affects one future command. */
export interface LinkFault {
  kind: LinkFaultKind;
  /**
   * With `before`, the default, the adapter never executes the command. With `after` it does, and
   * the fault replaces the reply. `lateReply` and `bufferFull` always occur after.
   */
  timing?: 'before' | 'after';
  /** Counts only the commands that match. */
  commandPattern?: RegExp;
  /** How many counted commands pass first. The default, 0, affects the next one. */
  commandIndex?: number;
  delayMs?: number;
}

export function occursAfterCommand({ kind, timing }: LinkFault): boolean {
  return timing === 'after' || kind === 'lateReply' || kind === 'bufferFull';
}

export class LinkFaultQueue {
  private entries: { fault: LinkFault; remainingCount: number }[] = [];

  addFault(fault: LinkFault): void {
    this.entries.push({ fault, remainingCount: fault.commandIndex ?? 0 });
  }

  /** Counts `command`, and removes and returns the fault that is due at it. */
  takeDueFault(command: string): LinkFault | null {
    const matches = this.entries.filter(({ fault }) => fault.commandPattern?.test(command) ?? true);
    const dueEntry = matches.find(({ remainingCount }) => remainingCount <= 0);
    for (const entry of matches) entry.remainingCount -= 1;
    this.entries = this.entries.filter((entry) => entry !== dueEntry);
    return dueEntry?.fault ?? null;
  }
}
