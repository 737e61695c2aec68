import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ModuleSettings, SettingReading } from '@/lib/operations/coding/readSettings';

const MODULE_REASONS = ['notRead', 'unknownModuleVersion', 'moduleLocked'] as const;

/** Whether the setting has a row of its own. The others are named under their module's reason. */
export function hasOwnRow({ unavailability }: SettingReading): boolean {
  return !MODULE_REASONS.some((reason) => reason === unavailability);
}

interface UnavailableSettingsProps {
  modules: readonly ModuleSettings[];
  isReading: boolean;
  onReadAgain: () => void;
}

export function UnavailableSettings({
  modules,
  isReading,
  onReadAgain,
}: UnavailableSettingsProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const groups = modules
    .flatMap(({ moduleKind, readings }) =>
      MODULE_REASONS.map((reason) => ({
        moduleKind,
        reason,
        readings: readings.filter(({ unavailability }) => unavailability === reason),
      })),
    )
    .filter(({ readings }) => readings.length > 0);
  if (groups.length === 0) return null;
  return (
    <>
      <RowGroup
        title={formatMessage('customize.unavailable.title')}
        footnote={formatMessage('customize.unavailable.footnote')}
      >
        {groups.map(({ moduleKind, reason, readings }) => (
          <ListRow
            key={`${moduleKind}.${reason}`}
            icon={reason === 'moduleLocked' ? 'lock' : 'unavailable'}
            iconTone="neutral"
            title={formatMessage(`customize.unavailable.${reason}`, {
              module: formatMessage(`modules.${moduleKind}`),
            })}
            subtitle={readings
              .map(({ setting }) => formatMessage(`carSettings.${setting.name}.title`))
              .join(' · ')}
          />
        ))}
      </RowGroup>
      {groups.some(({ reason }) => reason === 'notRead') && (
        <Button
          variant="secondary"
          icon="refresh"
          label={formatMessage('customize.unavailable.readAgain')}
          isLoading={isReading}
          onPress={onReadAgain}
        />
      )}
    </>
  );
}
