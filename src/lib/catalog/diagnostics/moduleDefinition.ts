import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleKind } from './moduleKinds';
import type { PlatformCode } from '../vehicles/platforms';

/** A module that a family can have. Whether one car has it is known only from its response. */
export interface ModuleDefinition {
  kind: ModuleKind;
  address: ModuleAddress;
  /** Set where trying the address on every car would cost a change of protocol. */
  platforms?: readonly PlatformCode[];
}
