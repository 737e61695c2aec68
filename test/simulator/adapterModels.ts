import type { TransportKind } from '@/lib/adapter/adapterTransport';

/** Defects reported in the issues of ddt4all, ELMduino, python-OBD, CanZE and tpms-relearn. */
export type AdapterDefect =
  | 'extendedAddressReceivesNothing'
  | 'rawFramesRequireLongMessages'
  | 'formatsRawFrames'
  | 'sendsTwoRequestBytes'
  | 'rejectsResponseCount'
  | 'printsNoPrompt'
  | 'printsNoise';

export interface AdapterModel {
  /** The advertised Bluetooth name. */
  name: string;
  transport: TransportKind;
  /** The reply to `ATI`, which need not match `commandSetVersion`. */
  banner: string;
  /** The ELM327 version whose commands work: 140 is v1.4 and 142 is v1.4b. */
  commandSetVersion: number;
  /** The reply to `AT@2`. */
  deviceIdentifier?: string;
  /** Matches the AT commands, without `AT` and spaces, that get `?` despite the version. */
  rejectedCommands?: RegExp;
  defects?: readonly AdapterDefect[];
}

const CLONE = { transport: 'ble', banner: 'ELM327 v1.5', commandSetVersion: 142 } as const;

const MODELS = {
  telltaleLink: {
    name: 'Telltale Link',
    transport: 'ble',
    banner: 'ELM327 v2.3',
    commandSetVersion: 230,
    deviceIdentifier: 'TELLTALELINK',
  },
  genuine: { name: 'OBDLink CX', transport: 'ble', banner: 'ELM327 v1.4b', commandSetVersion: 142 },
  goodClone: {
    ...CLONE,
    name: 'VEEPEAK',
    defects: ['extendedAddressReceivesNothing', 'rawFramesRequireLongMessages'],
  },
  fake: {
    ...CLONE,
    name: 'OBDII',
    banner: 'ELM327 v1.4',
    rejectedCommands: /^(FCS|CEA|TA|CP|PB|CS|BD|NL|FE|SS|JE|IGN|KW|FI|SI|PPS|CRA$|C[FM].{8}$)/,
  },
  formatsRawFrames: { ...CLONE, name: 'OBD2 Mini', defects: ['formatsRawFrames'] },
  sendsTwoRequestBytes: { ...CLONE, name: 'OBD2 Scanner', defects: ['sendsTwoRequestBytes'] },
  rejectsResponseCount: { ...CLONE, name: 'OBDBLE', defects: ['rejectsResponseCount'] },
  noPrompt: { ...CLONE, name: 'HMSoft', defects: ['printsNoPrompt'] },
  noisy: {
    name: 'IOS-Vlink',
    transport: 'ble',
    banner: 'ELM327 v2.2',
    commandSetVersion: 220,
    defects: ['printsNoise'],
  },
} satisfies Record<string, AdapterModel>;

/** Also the identifier that `FakeAdapter.scan` reports and `FakeAdapter.connect` accepts. */
export type AdapterModelId = keyof typeof MODELS;

export const ADAPTER_MODELS: Record<AdapterModelId, AdapterModel> = MODELS;

export function hasDefect(model: AdapterModel, defect: AdapterDefect): boolean {
  return model.defects?.includes(defect) ?? false;
}
