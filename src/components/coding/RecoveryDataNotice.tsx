import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useRecoveryData } from '@/lib/hooks/coding/useBackups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const NOTICES = [
  { name: 'unfinishedWrites', tone: 'danger' },
  { name: 'backups', tone: 'warning' },
] as const;

/** Names the backups and unfinished writes that a deletion loses. Null selects every vehicle. */
export function RecoveryDataNotice({ vehicleId }: { vehicleId: string | null }): ReactElement[] {
  const { formatMessage } = useLocalizer();
  const { data } = useRecoveryData(vehicleId);
  return NOTICES.flatMap(({ name, tone }) => {
    const moduleKinds = data?.[name] ?? [];
    if (moduleKinds.length === 0) return [];
    const modules = [...new Set(moduleKinds)]
      .map((kind) => formatMessage(`modules.${kind}`))
      .join(', ');
    const message = formatMessage(`customize.deletion.${name}`, {
      count: moduleKinds.length,
      modules,
    });
    return [<Banner key={name} tone={tone} message={message} />];
  });
}
