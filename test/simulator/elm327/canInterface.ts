import { hasDefect } from '../adapterModels';
import type { AdapterModel } from '../adapterModels';
import { FRAME_LENGTH, FrameType, getFrameType } from '../bus/canFrame';
import type { CanFrame } from '../bus/canFrame';
import { encodeInteger, formatBytes, formatDigits, padBytes, parseBytes } from '../bytes';
import type { Bytes } from '../bytes';
import type { Elm327Settings } from './settings';

const PROTOCOL_B = 0xb;
const OPTION_11_BIT = 0x80;
const OPTION_VARIABLE_LENGTH = 0x40;
const OPTION_BOTH_ID_SIZES = 0x20;
const FORMAT_MASK = 0x07;
const FORMAT_ISO_15765 = 1;

/** Options and bit rate divisor of each CAN protocol, encoded as for `ATPB`. */
const CAN_PROTOCOLS: Record<number, [options: number, divisor: number]> = {
  0x6: [0x81, 1],
  0x7: [0x01, 1],
  0x8: [0x81, 2],
  0x9: [0x01, 2],
  0xa: [0x42, 2],
  0xc: [0x80, 10],
};

export function isCanProtocol(protocol: number): boolean {
  return protocol === PROTOCOL_B || protocol in CAN_PROTOCOLS;
}

/** How an ELM327 with the given settings builds, filters and prints CAN frames. */
export class CanInterface {
  private readonly options: number;
  private readonly divisor: number;
  private readonly is29Bit: boolean;
  private readonly isIsoTp: boolean;
  private readonly isFormatting: boolean;
  private readonly addressPrefix: Bytes;

  constructor(
    private readonly settings: Elm327Settings,
    private readonly model: AdapterModel,
  ) {
    const { protocol, protocolBOptions, protocolBDivisor, extendedAddress } = settings;
    [this.options, this.divisor] = CAN_PROTOCOLS[protocol] ?? [protocolBOptions, protocolBDivisor];
    this.is29Bit = (this.options & OPTION_11_BIT) === 0;
    this.isIsoTp = (this.options & FORMAT_MASK) === FORMAT_ISO_15765;
    this.isFormatting =
      (this.isIsoTp && settings.hasAutoFormatting) || hasDefect(model, 'formatsRawFrames');
    this.addressPrefix = extendedAddress === null ? [] : [extendedAddress];
  }

  matchesBitRate(carProtocol: number): boolean {
    return CAN_PROTOCOLS[carProtocol]?.[1] === this.divisor;
  }

  getMaxRequestLength(): number {
    const isLimited =
      hasDefect(this.model, 'rawFramesRequireLongMessages') && !this.settings.allowsLongMessages;
    return FRAME_LENGTH - this.addressPrefix.length - (this.isFormatting || isLimited ? 1 : 0);
  }

  createRequestFrame(request: Bytes): CanFrame {
    const lengthByte = this.isFormatting ? [request.length] : [];
    const data = [...this.addressPrefix, ...lengthByte, ...request];
    const { header, canPriority, testerAddress } = this.settings;
    const id = this.is29Bit
      ? (canPriority << 24) | (header ?? 0xdb3300 | testerAddress)
      : (header ?? 0x7df);
    return this.createFrame(id, data);
  }

  /** Returns the flow control that answers `frame` automatically, or null when there is none. */
  createFlowControlFrame(frame: CanFrame): CanFrame | null {
    const { hasAutoFlowControl, flowControlMode, flowControlId, flowControlData } = this.settings;
    const isFirstFrame = getFrameType(this.removeAddress(frame)) === FrameType.first;
    if (!this.isIsoTp || !hasAutoFlowControl || !isFirstFrame) return null;

    const customId = flowControlMode === 1 ? flowControlId : null;
    const customData = flowControlMode === 0 ? null : flowControlData;
    return this.createFrame(
      customId ?? getStandardRequestId(frame),
      customData ?? [...this.addressPrefix, FrameType.flowControl, 0, 0],
    );
  }

  acceptsFrame(frame: CanFrame): boolean {
    const { receiveFilter, receiveMask, testerAddress, extendedReceiveAddress } = this.settings;
    if (frame.is29Bit !== this.is29Bit && !(this.options & OPTION_BOTH_ID_SIZES)) return false;

    const filter = receiveFilter ?? (this.is29Bit ? 0x18da0000 | (testerAddress << 8) : 0x7e8);
    const mask = receiveMask ?? (this.is29Bit ? 0x1fffff00 : 0x7f8);
    if ((frame.id & mask) !== (filter & mask)) return false;

    if (this.addressPrefix.length === 0) return true;
    if (hasDefect(this.model, 'extendedAddressReceivesNothing')) return false;
    return frame.data[0] === (extendedReceiveAddress ?? testerAddress);
  }

  /** Whether this firmware recognises `frame` as `7F xx 78` and extends its timeout. */
  detectsResponsePending(frame: CanFrame): boolean {
    const firstVersion = this.addressPrefix.length === 0 ? 210 : 230;
    if (!this.isIsoTp || this.model.commandSetVersion < firstVersion) return false;
    return /^037F..78/.test(formatBytes(this.removeAddress(frame)));
  }

  formatFrame(frame: CanFrame): string[] {
    const separator = this.settings.hasSpaces ? ' ' : '';
    const formatData = (bytes: Bytes): string => formatBytes(bytes, separator) + separator;
    if (this.settings.hasHeaders) {
      const id = frame.is29Bit
        ? formatData(parseBytes(encodeInteger(frame.id, 4)))
        : formatDigits(frame.id, 3) + separator;
      const dataLength = this.settings.printsDataLength ? `${frame.data.length}${separator}` : '';
      return [id + dataLength + formatData(this.removePadding(frame))];
    }
    if (!this.isFormatting) return [formatData(frame.data)];

    const [control = 0, ...data] = this.removeAddress(frame);
    switch (getFrameType([control])) {
      case FrameType.single:
        return [formatData(data.slice(0, control))];
      case FrameType.first:
        return [
          formatBytes([control, ...data]).slice(1, 4),
          `0:${separator}${formatData(data.slice(1))}`,
        ];
      case FrameType.consecutive:
        return [`${formatDigits(control & 0x0f, 1)}:${separator}${formatData(data)}`];
      case FrameType.flowControl:
        return [`FC:${separator}${formatData(frame.data)}`];
      default:
        return [`${formatData(frame.data)}<DATA ERROR`];
    }
  }

  private createFrame(id: number, data: Bytes): CanFrame {
    const hasVariableLength =
      this.settings.hasVariableDataLength || (this.options & OPTION_VARIABLE_LENGTH) !== 0;
    return {
      id: this.is29Bit ? id : id & 0x7ff,
      is29Bit: this.is29Bit,
      data: hasVariableLength ? data : padBytes(data, FRAME_LENGTH),
    };
  }

  private removeAddress(frame: CanFrame): Bytes {
    return frame.data.slice(this.addressPrefix.length);
  }

  private removePadding(frame: CanFrame): Bytes {
    const [control = 0] = this.removeAddress(frame);
    if (!this.isFormatting || getFrameType([control]) !== FrameType.single) return frame.data;
    return frame.data.slice(0, this.addressPrefix.length + 1 + control);
  }
}

/** ISO 15765-4 pairs 7E8 with 7E0 and 18DAF110 with 18DA10F1. Other pairs need `ATFCSH`. */
function getStandardRequestId({ id, is29Bit }: CanFrame): number {
  return is29Bit ? (id & 0x1fff0000) | ((id & 0xff) << 8) | ((id >> 8) & 0xff) : id & ~0x008;
}
