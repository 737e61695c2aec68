import type { ReactElement } from 'react';

import { useBlockNotice, type BlockNoticeProps } from '@/components/connection/useBlockNotice';
import { EmptyState } from '@/components/ui/EmptyState';

export function BlockedToolState(props: BlockNoticeProps): ReactElement {
  const { icon, tone, title, message } = useBlockNotice(props);
  return <EmptyState icon={icon} tone={tone} title={title} message={message} />;
}
