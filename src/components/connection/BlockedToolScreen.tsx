import type { ReactElement } from 'react';

import { ConnectButton } from '@/components/connection/ConnectButton';
import { useBlockNotice, type BlockNoticeProps } from '@/components/connection/useBlockNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface BlockedToolScreenProps extends BlockNoticeProps {
  title: string;
}

/** The screen of a tool that has no usable connection and no stored results to show. */
export function BlockedToolScreen({ title, ...noticeProps }: BlockedToolScreenProps): ReactElement {
  const notice = useBlockNotice(noticeProps);
  return (
    <Screen title={title} footer={<ConnectButton {...noticeProps} />}>
      <EmptyState
        icon={notice.icon}
        tone={notice.tone}
        title={notice.title}
        message={notice.message}
      />
    </Screen>
  );
}
