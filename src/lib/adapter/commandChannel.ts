import { type Clock, waitForDelay } from '../device/clock';
import { LinkError } from '../protocol/errors';
import type { AdapterTransport } from './adapterTransport';
import {
  ACCEPTED_REPLY,
  findErrorCode,
  hasBusText,
  isResetLine,
  REJECTED_REPLY,
  removeSpaces,
  splitReplyLines,
  STOPPED_REPLY,
} from './replyLines';
import type { TrafficLog } from './trafficLog';

export const COMMAND_TIMEOUT_MS = 3000;
export const RESET_COMMAND = 'ATZ';

const MONITOR_COMMAND = 'ATMA';
/** Time for the reply of an interrupted command to arrive and be discarded. */
const DRAIN_DELAY_MS = 250;

type ReplyPredicate = (lines: readonly string[]) => boolean;

interface PendingCommand {
  command: string;
  /** A reply that fails this test belongs to an earlier command and is discarded. */
  isExpectedReply: ReplyPredicate;
  resolve: (lines: string[]) => void;
  reject: (error: unknown) => void;
}

const hasText: ReplyPredicate = (lines) => lines.length > 0;
const isBusReply: ReplyPredicate = (lines) => hasBusText(lines) || findErrorCode(lines) !== null;

/**
 * Pairs one command at a time with its reply, and detects adapter resets. After a reset it refuses
 * every command but `ATZ`, so nothing is sent on settings that the adapter no longer has.
 */
export class CommandChannel {
  private pendingCommand: PendingCommand | null = null;
  private isSynchronized = true;
  private isEchoOff = false;
  private isResetDetected = false;
  private isClosed = false;
  private lastRoundTripMs = 0;
  private shortestRoundTripMs = Infinity;
  private readonly removeReplyListener: () => void;

  constructor(
    private readonly transport: AdapterTransport,
    private readonly clock: Clock,
    private readonly trafficLog: TrafficLog,
  ) {
    this.removeReplyListener = transport.addReplyListener((reply) => this.handleReply(reply));
  }

  hasDetectedReset(): boolean {
    return this.isResetDetected;
  }

  /** Whether the reply to an earlier command can still arrive. */
  mayHaveStaleReply(): boolean {
    return !this.isSynchronized;
  }

  /** How long the adapter spent on the last command, without the latency of the link. */
  getLastExecutionTimeMs(): number {
    return this.lastRoundTripMs - this.shortestRoundTripMs;
  }

  assertNoReset(): void {
    if (this.isResetDetected) {
      throw new LinkError('adapterReset', 'The adapter restarted and lost its settings');
    }
  }

  async sendAtCommand(command: string, isExpectedReply = hasText): Promise<string[]> {
    const sendOnce = (): Promise<string[]> =>
      this.sendCommand(command, COMMAND_TIMEOUT_MS, isExpectedReply);
    let lines = await sendOnce();
    // A command that interrupts a running operation is not executed.
    if (lines.includes(STOPPED_REPLY)) lines = await sendOnce();
    if (lines.includes(STOPPED_REPLY)) {
      throw new LinkError('adapterTimeout', `The adapter was busy and ignored command ${command}`);
    }
    if (command === RESET_COMMAND) {
      this.isResetDetected = false;
      this.isEchoOff = false;
    }
    this.assertNoReset();
    return lines;
  }

  /** Sends `hex` to the bus. The reply can hold a complete response beside error or reset text. */
  sendData(hex: string, timeoutMs: number): Promise<string[]> {
    return this.sendCommand(hex, timeoutMs, isBusReply);
  }

  /** Returns the lines that the adapter receives within `durationMs`, without transmitting. */
  async monitorBus(durationMs: number): Promise<string[]> {
    const cancelInterrupt = this.clock.startTimer(durationMs, () => this.interruptAdapter());
    try {
      const timeoutMs = durationMs + COMMAND_TIMEOUT_MS;
      const lines = await this.sendCommand(MONITOR_COMMAND, timeoutMs, () => true);
      return lines.filter((line) => line !== STOPPED_REPLY && line !== REJECTED_REPLY);
    } finally {
      cancelInterrupt();
    }
  }

  /** Stops the adapter and discards the replies that it has yet to deliver. */
  async drainReplies(): Promise<void> {
    this.interruptAdapter();
    await waitForDelay(this.clock, DRAIN_DELAY_MS);
    this.isSynchronized = true;
  }

  /** Rejects the command in flight and all later ones with `connectionLost`. */
  close(): void {
    this.isClosed = true;
    this.removeReplyListener();
    this.pendingCommand?.reject(createClosedError(this.pendingCommand.command));
  }

  private async sendCommand(
    command: string,
    timeoutMs: number,
    isExpectedReply: ReplyPredicate,
  ): Promise<string[]> {
    if (!this.isSynchronized && !this.isClosed) await this.drainReplies();
    if (this.isClosed) throw createClosedError(command);
    if (command !== RESET_COMMAND) this.assertNoReset();

    this.trafficLog.addEntry('sent', command);
    const startTimeMs = this.clock.getMonotonicTimeMs();
    let cancelTimeout: (() => void) | undefined;
    try {
      return await new Promise<string[]>((resolve, reject) => {
        const pending = { command, isExpectedReply, resolve, reject };
        this.pendingCommand = pending;
        // The timeout starts after the write, which can wait for the system's pairing dialog.
        this.transport.send(command).then(() => {
          if (this.pendingCommand === pending) {
            cancelTimeout = this.startTimeout(pending, timeoutMs);
          }
        }, reject);
      });
    } finally {
      cancelTimeout?.();
      this.pendingCommand = null;
      this.lastRoundTripMs = this.clock.getMonotonicTimeMs() - startTimeMs;
      this.shortestRoundTripMs = Math.min(this.shortestRoundTripMs, this.lastRoundTripMs);
    }
  }

  private startTimeout({ command, reject }: PendingCommand, timeoutMs: number): () => void {
    return this.clock.startTimer(timeoutMs, () => {
      const message = `No reply to command ${command} within ${timeoutMs} ms`;
      this.trafficLog.addEntry('event', message);
      this.isSynchronized = false;
      reject(new LinkError('adapterTimeout', message));
    });
  }

  private interruptAdapter(): void {
    this.trafficLog.addEntry('event', 'Interrupt');
    this.transport.sendInterrupt().catch((error: unknown) => this.pendingCommand?.reject(error));
  }

  private handleReply(reply: string): void {
    this.trafficLog.addEntry('received', reply);
    const pending = this.pendingCommand;
    const linesWithEcho = splitReplyLines(reply);
    const lines = linesWithEcho.filter((line) => removeSpaces(line) !== pending?.command);
    const hasEcho = lines.length < linesWithEcho.length;

    // Echo is on by default, so its return reveals a reset whose banner was lost.
    const hasResetEvidence = lines.some(isResetLine) || (hasEcho && this.isEchoOff);
    const isUnexpectedReset = hasResetEvidence && pending?.command !== RESET_COMMAND;
    const isUnexpectedStop = lines.includes(STOPPED_REPLY) && pending?.command !== MONITOR_COMMAND;
    const isAborted = isUnexpectedReset || isUnexpectedStop;
    if (isUnexpectedReset) this.isResetDetected = true;
    if (isAborted) this.isSynchronized = false;

    if (!pending || !(isAborted || pending.isExpectedReply(lines))) return;
    if (!hasEcho && lines.includes(ACCEPTED_REPLY)) this.isEchoOff = true;
    this.pendingCommand = null;
    pending.resolve(lines);
  }
}

function createClosedError(command: string): LinkError {
  return new LinkError('connectionLost', `The link closed before a reply to command ${command}`);
}
