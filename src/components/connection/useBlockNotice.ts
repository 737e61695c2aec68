import { router } from 'expo-router';

import type { ButtonAction } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/icons';
import type { Tone } from '@/constants/theme';
import type { Vehicle } from '@/lib/db/vehicles';
import { useConnectAdapter } from '@/lib/hooks/connection/useConnectAdapter';
import { useConnectionStore, useIsConnectionBusy } from '@/lib/hooks/connection/useConnectionStore';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ToolBlockReason } from '@/lib/hooks/connection/useToolAccess';
import type { MessageKey } from '@/lib/i18n/messageFormatter';

interface NoticeDefinition {
  icon: IconName;
  tone: Tone;
  titleKey: MessageKey;
  messageKey: MessageKey;
  actionKey: MessageKey;
}

interface BlockNotice extends Pick<NoticeDefinition, 'icon' | 'tone'> {
  title: string;
  message: string;
  action: ButtonAction;
}

export interface BlockNoticeProps {
  vehicle: Vehicle;
  blockReason: ToolBlockReason;
}

const NOTICES: Readonly<Record<ToolBlockReason, NoticeDefinition>> = {
  disconnected: {
    icon: 'bluetooth',
    tone: 'accent',
    titleKey: 'connection.gate.disconnectedTitle',
    messageKey: 'connection.gate.disconnectedMessage',
    actionKey: 'connection.actions.connect',
  },
  lost: {
    icon: 'disconnected',
    tone: 'danger',
    titleKey: 'errors.connectionLost.title',
    messageKey: 'errors.connectionLost.nextStep',
    actionKey: 'connection.actions.reconnect',
  },
  otherCar: {
    icon: 'vehicle',
    tone: 'warning',
    titleKey: 'connection.gate.otherCarTitle',
    messageKey: 'connection.gate.otherCarMessage',
    actionKey: 'connection.actions.reviewConnection',
  },
  adapterLocked: {
    icon: 'lock',
    tone: 'accent',
    titleKey: 'connection.gate.lockedTitle',
    messageKey: 'connection.gate.lockedMessage',
    actionKey: 'connection.actions.changeAdapter',
  },
};

/** The explanation and next step for `blockReason`, as props of a `Banner` or an `EmptyState`. */
export function useBlockNotice({ vehicle, blockReason }: BlockNoticeProps): BlockNotice {
  const { formatMessage } = useLocalizer();
  const connectAdapter = useConnectAdapter();
  const adapter = useConnectionStore((state) => state.connection?.adapter);
  const isBusy = useIsConnectionBusy();
  const disconnect = useConnectionStore((state) => state.disconnect);
  const { icon, tone, titleKey, messageKey, actionKey } = NOTICES[blockReason];

  function openConnectScreen(): void {
    if (blockReason === 'lost' && adapter) connectAdapter(adapter);
    // Connect lists the nearby adapters only while none is connected.
    if (blockReason === 'adapterLocked' && !isBusy) void disconnect();
    router.navigate('/connect');
  }

  return {
    icon,
    tone,
    title: formatMessage(titleKey),
    message: formatMessage(messageKey, { name: vehicle.nickname }),
    action: { label: formatMessage(actionKey), onPress: openConnectScreen },
  };
}
