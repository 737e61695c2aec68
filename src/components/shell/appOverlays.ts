import type { ComponentType } from 'react';

import { SessionMonitor } from '@/components/account/SessionMonitor';
import { RestorePrompt } from '@/components/coding/RestorePrompt';
import { WriteFlowSheet } from '@/components/coding/WriteFlowSheet';
import { ProcedureMonitor } from '@/components/procedures/ProcedureMonitor';

/** Components that stay mounted above every route, such as prompts that no single screen owns. */
export const APP_OVERLAYS: readonly ComponentType[] = [
  SessionMonitor,
  RestorePrompt,
  WriteFlowSheet,
  ProcedureMonitor,
];
