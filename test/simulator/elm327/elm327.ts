import { hasDefect } from '../adapterModels';
import type { AdapterModel } from '../adapterModels';
import { Emitter } from '../emitter';
import { FULL_RESET_MS } from '../linkModel';
import type { Scheduler } from '../scheduler';
import type { SimulatedCar } from '../simulatedCar';
import { executeAtCommand, REJECTED_REPLY } from './atCommands';
import type { Elm327State } from './atCommands';
import { BusRequest } from './busRequest';
import { CanInterface } from './canInterface';
import { Operation } from './operation';
import { createDefaultSettings } from './settings';
import type { ProtocolSelection } from './settings';

/** A power cycle prints the version banner; a brownout prints `LV RESET`. */
export type ResetKind = 'banner' | 'lowVoltage';

const BANNER_NOISE = '\0\0\0\0\u00fc';

/** The serial interpreter of an ELM327: text in, text out. */
export class Elm327 implements Elm327State {
  readonly output = new Emitter<string>();
  savedProtocol: ProtocolSelection = { protocol: 0, isProtocolAutomatic: true };
  settings = createDefaultSettings(this.savedProtocol);
  private inputLine = '';
  private previousCommand = '';
  private operation: Operation | null = null;

  constructor(
    readonly model: AdapterModel,
    readonly car: SimulatedCar,
    private readonly scheduler: Scheduler,
  ) {}

  /** Text that arrives while the adapter is busy stops the operation and is not executed. */
  receiveText(text: string): void {
    for (const character of text.replaceAll('\n', '')) {
      if (this.operation) {
        this.operation.finish('STOPPED');
        return;
      }
      if (character === '\r') this.executeLine();
      else this.inputLine += character;
    }
  }

  /** Resets all settings without a command, and abandons the running operation. */
  reset(kind: ResetKind): void {
    this.cancelOperation();
    const bannerLines = this.restoreDefaults();
    this.settings.isCanSearchBlocked = kind === 'lowVoltage';
    this.printReply(kind === 'banner' ? bannerLines : ['LV RESET']);
  }

  cancelOperation(): void {
    this.operation?.cancel();
    this.operation = null;
    this.inputLine = '';
  }

  private executeLine(): void {
    const echoLines = this.settings.hasEcho ? [this.inputLine] : [];
    const command = this.inputLine.replace(/[^!-~]/g, '').toUpperCase() || this.previousCommand;
    this.inputLine = '';
    this.previousCommand = command;
    this.operation = new Operation(this.scheduler, (lines) => {
      this.operation = null;
      this.printReply([...echoLines, ...lines]);
    });
    this.executeCommand(command, this.operation);
  }

  private executeCommand(command: string, operation: Operation): void {
    const finishReset = (): void => operation.finish(...this.restoreDefaults());
    if (command === 'ATZ') operation.restartTimer(FULL_RESET_MS, finishReset);
    else if (command === 'ATWS') finishReset();
    else if (command === 'ATMA') this.monitorBus(operation);
    else if (command.startsWith('AT')) operation.finish(executeAtCommand(command.slice(2), this));
    else if (/^[0-9A-F]+$/.test(command)) new BusRequest(command, this, operation).start();
    else operation.finish(REJECTED_REPLY);
  }

  /** Monitoring sends no flow control and ends only when a byte arrives. */
  private monitorBus(operation: Operation): void {
    const can = new CanInterface(this.settings, this.model);
    operation.setBusSubscription(
      this.car.canFrames.addListener((frame) => {
        if (can.acceptsFrame(frame)) operation.printLines(...can.formatFrame(frame));
      }),
    );
  }

  /** Returns the lines of the version banner. */
  private restoreDefaults(): string[] {
    this.settings = createDefaultSettings(this.savedProtocol);
    this.previousCommand = '';
    return [hasDefect(this.model, 'printsNoise') ? BANNER_NOISE : '', '', this.model.banner];
  }

  private printReply(lines: string[]): void {
    const lineEnd = this.settings.hasLineFeeds ? '\r\n' : '\r';
    const prompt = hasDefect(this.model, 'printsNoPrompt') ? '' : '>';
    const text = [...lines, '', prompt].join(lineEnd);
    this.output.emit(hasDefect(this.model, 'printsNoise') ? text.replace(/.{9}/g, '$&\0') : text);
  }
}
