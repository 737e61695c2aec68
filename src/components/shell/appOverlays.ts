import type { ComponentType } from 'react';

import { SessionMonitor } from '@/components/account/SessionMonitor';

/** Components that stay mounted above every route, such as prompts that no single screen owns. */
export const APP_OVERLAYS: readonly ComponentType[] = [SessionMonitor];
