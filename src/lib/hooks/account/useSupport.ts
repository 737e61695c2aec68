import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { formatVehicleModel } from '@/lib/catalog/vehicles/formatVehicleModel';
import { SUPPORT_DIRECTORY_NAME } from '@/lib/device/fileService';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useLastAdapter } from '@/lib/hooks/connection/useLastAdapter';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServices } from '@/lib/hooks/useServices';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';

import { MAX_SUPPORT_LOG_LENGTH, type SupportRequest } from '../../../../contract/support';

const LOG_FILE_LOCATION = { directoryName: SUPPORT_DIRECTORY_NAME, fileName: 'adapter-log.txt' };

export interface SupportDetail {
  label: string;
  value: string;
}

/** The app version, the active vehicle and the last adapter. It has no VIN or registration. */
export function useSupportDetails(): SupportDetail[] {
  const { formatMessage } = useLocalizer();
  const { appInfo } = useServices();
  const vehicle = useActiveVehicle();
  const adapter = useLastAdapter();
  const adapterKind = adapter && formatMessage(`connection.adapterKinds.${adapter.kind}`);
  const details = [
    ['appVersion', `${appInfo.version} (${appInfo.buildNumber}) · ${appInfo.systemName}`],
    ['vehicle', vehicle && formatVehicleModel(vehicle)],
    ['adapter', adapter && [adapter.name, adapterKind, adapter.firmware].join(' · ')],
  ] as const;
  return details.map(([name, value]) => ({
    label: formatMessage(`settings.support.${name}`),
    value: value ?? formatMessage('settings.support.none'),
  }));
}

/** The newest part of the traffic log at mount, so that the preview equals what is sent. */
export function useTrafficLogSnapshot(): string {
  const { connection } = useAppStores();
  const [log] = useState(() =>
    connection.getState().trafficLog.formatEntries().slice(-MAX_SUPPORT_LOG_LENGTH),
  );
  return log;
}

/** Opens a draft in the mail app, or sends through the backend when `hasMailApp` is false. */
export function useContactSupport(
  hasMailApp: boolean,
): UseMutationResult<void, Error, SupportRequest> {
  const { formatMessage } = useLocalizer();
  const { apiClient, files, mail, supportAddress } = useServices();

  async function openDraft({ message, details, log }: SupportRequest): Promise<void> {
    await mail.openDraft({
      recipients: [supportAddress],
      subject: formatMessage('settings.support.subject'),
      body: `${message}\n\n${details}`,
      attachmentUris: log === '' ? [] : [await files.writeTextFile(LOG_FILE_LOCATION, log)],
    });
  }

  return useMutation({
    mutationFn: (request) =>
      hasMailApp ? openDraft(request) : apiClient.sendSupportMessage(request),
  });
}
