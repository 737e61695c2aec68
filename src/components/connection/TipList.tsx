import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icons';
import { NoteRow } from '@/components/ui/NoteRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const TIP_ICONS = {
  plugIn: 'adapter',
  replug: 'refresh',
  otherApps: 'close',
  pairFirst: 'bluetooth',
  lowEnergyOnly: 'bluetooth',
  genuineAdapter: 'shield',
  ignition: 'key',
  iosPermission: 'settings',
  androidPermission: 'settings',
  iosBluetooth: 'settings',
  androidBluetooth: 'settings',
  location: 'settings',
} as const satisfies Record<string, IconName>;

export type TipId = keyof typeof TIP_ICONS;

export function TipList({ tipIds }: { tipIds: readonly TipId[] }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup title={formatMessage('connection.tips.title')}>
      {tipIds.map((tipId) => (
        <NoteRow
          key={tipId}
          icon={TIP_ICONS[tipId]}
          text={formatMessage(`connection.tips.${tipId}`)}
        />
      ))}
    </RowGroup>
  );
}
