import { hasErrorCode, LinkError } from '../protocol/errors';
import { type CommandChannel, RESET_COMMAND } from './commandChannel';
import { ACCEPTED_REPLY, isResetLine, parseFirmwareVersion, REJECTED_REPLY } from './replyLines';

/** Every setting that the driver changes. Only `savedProtocol` outlasts a reset. */
const SETTING_COMMANDS = {
  echo: 'ATE',
  spaces: 'ATS',
  headers: 'ATH',
  longMessages: 'ATAL',
  protocol: 'ATTP',
  savedProtocol: 'ATSP',
  priority: 'ATCP',
  requestHeader: 'ATSH',
  receiveFilter: 'ATCF',
  receiveMask: 'ATCM',
  receiveAddress: 'ATCRA',
  automaticReceive: 'ATAR',
  extendedAddress: 'ATCEA',
  testerAddress: 'ATTA',
  autoFormatting: 'ATCAF',
  autoFlowControl: 'ATCFC',
  flowControlHeader: 'ATFCSH',
  flowControlData: 'ATFCSD',
  flowControlMode: 'ATFCSM',
  responseTimeout: 'ATST',
  adaptiveTiming: 'ATAT',
  silentMonitoring: 'ATCSM',
} as const;

export type AdapterSettingName = keyof typeof SETTING_COMMANDS;

export const ON = '1';
export const OFF = '0';
export const FLOW_CONTROL_MODES = { automatic: '0', custom: '1' } as const;

const VALUES_AFTER_RESET = new Map<AdapterSettingName, string>([
  ['priority', '18'],
  ['extendedAddress', ''],
  ['autoFormatting', ON],
  ['autoFlowControl', ON],
  ['flowControlMode', FLOW_CONTROL_MODES.automatic],
  ['responseTimeout', '32'],
  ['adaptiveTiming', ON],
]);

export function isAcknowledgement(lines: readonly string[]): boolean {
  return lines.some((line) => line.endsWith(ACCEPTED_REPLY) || line === REJECTED_REPLY);
}

/** An `OK` without a version banner is the late reply to an earlier command. */
function isResetReply(lines: readonly string[]): boolean {
  return lines.some(isResetLine) || (lines.length > 0 && !lines.includes(ACCEPTED_REPLY));
}

/** Mirrors the adapter's settings, so that a command that would change nothing is not sent. */
export class AdapterSettings {
  /** Null marks a setting that was changed but whose value is no longer certain. */
  private values = new Map<AdapterSettingName, string | null>();
  private readonly rejectedCommands = new Set<string>();
  private isInitialized = false;

  constructor(private readonly channel: CommandChannel) {}

  /** Restarts the adapter, sets the reply format and returns the version banner. */
  async resetAdapter(): Promise<string> {
    try {
      return await this.runResetSequence();
    } catch (error) {
      // When a boot banner was taken for the reply to ATZ, the real reply looks like another reset.
      if (!hasErrorCode(error, ['adapterReset'])) throw error;
      return this.runResetSequence();
    }
  }

  /** Precedes every exchange. Sends nothing except after a reset, timeout or checkpoint request. */
  async restoreReplyFormat(): Promise<void> {
    if (!this.isInitialized || this.channel.hasDetectedReset()) await this.resetAdapter();
    if (this.channel.mayHaveStaleReply()) this.requestCheckpoint();
    await this.applyRequiredValue('headers', ON);
  }

  /**
   * Makes the next exchange start with an AT command. Replies before its `OK` are discarded as
   * stale, and its echo reveals an unnoticed reset.
   */
  requestCheckpoint(): void {
    this.invalidateValues(['headers']);
  }

  /** Null is an uncertain value. Undefined is a setting that has not been sent since the reset. */
  getValue(name: AdapterSettingName): string | null | undefined {
    return this.values.get(name);
  }

  hasResetValue(name: AdapterSettingName): boolean {
    return VALUES_AFTER_RESET.has(name) && VALUES_AFTER_RESET.get(name) === this.values.get(name);
  }

  /** Records a value that the adapter has selected by itself. */
  recordValue(name: AdapterSettingName, value: string): void {
    this.values.set(name, value);
  }

  invalidateValues(names: readonly AdapterSettingName[]): void {
    for (const name of names) if (this.values.has(name)) this.values.set(name, null);
  }

  /** Sends the command even when it would change nothing. Returns whether it was accepted. */
  async sendSetting(name: AdapterSettingName, value: string): Promise<boolean> {
    const previousValue = this.values.get(name);
    this.values.set(name, null);
    const command = SETTING_COMMANDS[name] + value;
    const lines = await this.channel.sendAtCommand(command, isAcknowledgement);
    const isAccepted = !lines.includes(REJECTED_REPLY);
    this.values.set(name, isAccepted ? value : (previousValue ?? null));
    return isAccepted;
  }

  /** Returns whether the setting is in effect. A rejected command is not sent again. */
  async applyOptionalValue(name: AdapterSettingName, value: string): Promise<boolean> {
    if (this.values.get(name) === value) return true;
    const command = SETTING_COMMANDS[name] + value;
    const isAccepted = !this.rejectedCommands.has(command) && (await this.sendSetting(name, value));
    if (!isAccepted) this.rejectedCommands.add(command);
    return isAccepted;
  }

  async applyRequiredValue(name: AdapterSettingName, value: string): Promise<void> {
    if (this.values.get(name) === value || (await this.sendSetting(name, value))) return;
    throw new LinkError(
      'adapterUnsupported',
      `The adapter rejected command ${SETTING_COMMANDS[name]}${value}`,
    );
  }

  /** Like `applyOptionalValue`, with the equivalent command `fallbackName` where `name` is rejected. */
  async applyValueWithFallback(
    name: AdapterSettingName,
    fallbackName: AdapterSettingName,
    value: string,
  ): Promise<boolean> {
    const isAccepted =
      (await this.applyOptionalValue(name, value)) || (await this.sendSetting(fallbackName, value));
    if (isAccepted) this.recordValue(name, value);
    return isAccepted;
  }

  private async runResetSequence(): Promise<string> {
    this.isInitialized = false;
    let lines = await this.channel.sendAtCommand(RESET_COMMAND, isResetReply);
    // Characters left in the adapter's input buffer make it reject the first command.
    if (lines.includes(REJECTED_REPLY)) {
      lines = await this.channel.sendAtCommand(RESET_COMMAND, isResetReply);
    }
    this.values = new Map(VALUES_AFTER_RESET);
    this.rejectedCommands.clear();
    await this.applyOptionalValue('echo', OFF);
    await this.applyOptionalValue('spaces', OFF);
    await this.applyRequiredValue('headers', ON);
    this.isInitialized = true;
    return lines.find((line) => parseFirmwareVersion(line) !== null) ?? lines.join(' ');
  }
}
