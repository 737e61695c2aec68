import type { ComponentType } from 'react';

import type { DevEnvironment } from '../devEnvironment';
import { AccountSection } from './AccountSection';
import { AdapterSection } from './AdapterSection';
import { CarSection } from './CarSection';
import { OutboxSection } from './OutboxSection';
import { PhoneSection } from './PhoneSection';
import { UserActionsSection } from './UserActionsSection';

/** Each section mounts when the panel opens. */
export const PANEL_SECTIONS: readonly ComponentType<DevEnvironment>[] = [
  AccountSection,
  UserActionsSection,
  CarSection,
  AdapterSection,
  PhoneSection,
  OutboxSection,
];
