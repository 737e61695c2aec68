import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenIntroduction } from '@/components/account/ScreenIntroduction';
import { IconHalo } from '@/components/ui/IconHalo';
import type { IconName } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { spacing, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const MAX_COMPACT_WINDOW_HEIGHT = 700;
const HALO_SIZES = { compact: 104, regular: 168 } as const;

export interface ConnectLayoutProps {
  icon: IconName;
  tone?: Tone;
  isPulsing?: boolean;
  title: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame that all states of the Connect modal share. */
export function ConnectLayout({
  title,
  message,
  footer,
  children,
  ...haloProps
}: ConnectLayoutProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  useAnnouncement(title);
  return (
    <Screen variant="modal" title={formatMessage('connection.title')} footer={footer}>
      <IconHalo size={isCompact ? HALO_SIZES.compact : HALO_SIZES.regular} {...haloProps} />
      <View style={styles.texts}>
        <ScreenIntroduction title={title} message={message} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { marginTop: -spacing.small },
});
