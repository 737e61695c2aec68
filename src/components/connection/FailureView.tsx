import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ConnectLayout } from '@/components/connection/ConnectLayout';
import { TipList, type TipId } from '@/components/connection/TipList';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import type { IconName } from '@/components/ui/icons';
import type { Tone } from '@/constants/theme';
import type { SettingsPage } from '@/lib/device/bluetoothPermissions';
import { useAppResume } from '@/lib/hooks/useAppResume';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServices } from '@/lib/hooks/useServices';
import type { ErrorKind } from '@/lib/i18n/describeError';

interface FailureDefinition {
  icon: IconName;
  tone: Tone;
  /** Where the user can remove the cause. Returning to the app then retries. */
  settingsPage?: SettingsPage;
  tipIds?: readonly TipId[];
}

const DEFAULT_FAILURE: FailureDefinition = { icon: 'error', tone: 'danger' };

const FAILURE_DEFINITIONS: Readonly<Partial<Record<ErrorKind, FailureDefinition>>> = {
  permissionDenied: {
    icon: 'lock',
    tone: 'accent',
    settingsPage: 'app',
    tipIds: [Platform.OS === 'ios' ? 'iosPermission' : 'androidPermission'],
  },
  bluetoothOff: {
    icon: 'bluetoothOff',
    tone: 'accent',
    settingsPage: 'bluetooth',
    tipIds: [Platform.OS === 'ios' ? 'iosBluetooth' : 'androidBluetooth'],
  },
  bluetoothUnsupported: { icon: 'bluetoothOff', tone: 'danger' },
  locationOff: { icon: 'location', tone: 'accent', settingsPage: 'location', tipIds: ['location'] },
  connectionFailed: { icon: 'disconnected', tone: 'danger', tipIds: ['replug', 'otherApps'] },
  connectionLost: { icon: 'disconnected', tone: 'danger', tipIds: ['plugIn', 'otherApps'] },
  handshakeFailed: { icon: 'fault', tone: 'danger', tipIds: ['replug', 'genuineAdapter'] },
  ignitionOff: { icon: 'ignition', tone: 'accent', tipIds: ['ignition', 'plugIn'] },
};

interface FailureViewProps {
  errorKind: ErrorKind;
  onRetry: () => void;
  onChooseAdapter?: () => void;
}

export function FailureView({
  errorKind,
  onRetry,
  onChooseAdapter,
}: FailureViewProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { permissions } = useServices();
  const { icon, tone, settingsPage, tipIds } = FAILURE_DEFINITIONS[errorKind] ?? DEFAULT_FAILURE;
  const openSettings = useMutation({
    mutationFn: (page: SettingsPage) => permissions.openSettings(page),
  });
  useAppResume(() => {
    if (settingsPage) onRetry();
  });

  const footer = (
    <>
      {settingsPage && (
        <Button
          label={formatMessage('connection.actions.openSettings')}
          onPress={() => openSettings.mutate(settingsPage)}
        />
      )}
      <Button
        variant={settingsPage ? 'text' : 'primary'}
        label={formatMessage(
          errorKind === 'connectionLost' ? 'connection.actions.reconnect' : 'common.retry',
        )}
        onPress={onRetry}
      />
      {onChooseAdapter && !settingsPage && (
        <Button
          variant="text"
          label={formatMessage('connection.actions.chooseAdapter')}
          onPress={onChooseAdapter}
        />
      )}
    </>
  );
  return (
    <ConnectLayout
      icon={icon}
      tone={tone}
      title={formatMessage(`errors.${errorKind}.title`)}
      message={formatMessage(`errors.${errorKind}.nextStep`)}
      footer={footer}
    >
      <ErrorBanner error={openSettings.error} />
      {tipIds && <TipList tipIds={tipIds} />}
    </ConnectLayout>
  );
}
