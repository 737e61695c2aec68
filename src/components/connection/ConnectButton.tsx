import type { ReactElement } from 'react';

import { useBlockNotice, type BlockNoticeProps } from '@/components/connection/useBlockNotice';
import { Button } from '@/components/ui/Button';

/** Replaces a tool's main action while it is blocked: "Connect", "Reconnect" or "Change adapter". */
export function ConnectButton(props: BlockNoticeProps): ReactElement {
  return <Button icon="bluetooth" {...useBlockNotice(props).action} />;
}
