export type ObdProtocol =
  | 'j1850Pwm'
  | 'j1850Vpw'
  | 'iso9141'
  | 'kwp2000SlowInit'
  | 'kwp2000FastInit'
  | 'can11Bit500k'
  | 'can29Bit500k'
  | 'can11Bit250k'
  | 'can29Bit250k';

export function isCanProtocol(protocol: ObdProtocol): boolean {
  return protocol.startsWith('can');
}
