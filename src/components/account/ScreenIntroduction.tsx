import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconHalo } from '@/components/ui/IconHalo';
import type { IconName } from '@/components/ui/icons';
import { spacing } from '@/constants/theme';

interface ScreenIntroductionProps {
  icon?: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function ScreenIntroduction(props: ScreenIntroductionProps): ReactElement {
  const { icon, title, message, children } = props;
  return (
    <View style={styles.introduction}>
      {icon && (
        <View style={styles.illustration}>
          <IconHalo icon={icon} size={120} />
        </View>
      )}
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="neutral" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.tiny, padding: spacing.small },
  illustration: { alignItems: 'center', marginBottom: spacing.small },
});
