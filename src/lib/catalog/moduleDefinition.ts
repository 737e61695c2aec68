import type { ModuleAddress } from '../protocol/moduleAddress';
import type { ModuleKind } from './moduleKinds';

/** A module that a family can have. Whether one car has it is known only from its response. */
export interface ModuleDefinition {
  kind: ModuleKind;
  address: ModuleAddress;
}
