import type { ReactElement } from 'react';

import { BlockedToolState } from '@/components/connection/BlockedToolState';
import { ConnectButton } from '@/components/connection/ConnectButton';
import type { BlockNoticeProps } from '@/components/connection/useBlockNotice';
import { Screen } from '@/components/ui/Screen';

interface BlockedToolScreenProps extends BlockNoticeProps {
  title: string;
}

/** The screen of a tool that has no usable connection and no stored results to show. */
export function BlockedToolScreen({ title, ...noticeProps }: BlockedToolScreenProps): ReactElement {
  return (
    <Screen title={title} footer={<ConnectButton {...noticeProps} />}>
      <BlockedToolState {...noticeProps} />
    </Screen>
  );
}
