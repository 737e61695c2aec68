import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import {
  ScreenIntroduction,
  type ScreenIntroductionProps,
} from '@/components/ui/ScreenIntroduction';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export interface ConnectLayoutProps extends ScreenIntroductionProps {
  footer?: ReactNode;
}

/** The frame that all states of the Connect modal share. */
export function ConnectLayout({
  footer,
  children,
  ...introduction
}: ConnectLayoutProps): ReactElement {
  const { formatMessage } = useLocalizer();
  useAnnouncement(introduction.title);
  return (
    <Screen variant="modal" title={formatMessage('connection.title')} footer={footer}>
      <ScreenIntroduction {...introduction} />
      {children}
    </Screen>
  );
}
