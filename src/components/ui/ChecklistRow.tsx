import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type RowContent } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const STATUS_ICONS = {
  pending: { name: 'circle', color: colors.inactiveIcon },
  passed: { name: 'success', color: colors.statusSuccess },
  failed: { name: 'failure', color: colors.statusDanger },
  warning: { name: 'warning', color: colors.statusWarning },
  unknown: { name: 'help', color: colors.secondaryText },
} as const;

export type CheckStatus = keyof typeof STATUS_ICONS | 'running';

interface ChecklistRowProps extends RowContent {
  status: CheckStatus;
  /** The reading that `status` is based on. */
  value?: string;
  onPress?: () => void;
}

export function ChecklistRow({
  status,
  iconTone = 'neutral',
  ...rowProps
}: ChecklistRowProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const statusIcon = (
    <View accessible role="img" aria-label={formatMessage(`shell.checkStatus.${status}`)}>
      {status === 'running' ? (
        <ActivityIndicator color={colors.primaryAction} />
      ) : (
        <FadeInView key={status}>
          <Icon {...STATUS_ICONS[status]} />
        </FadeInView>
      )}
    </View>
  );
  return <ListRow iconTone={iconTone} trailing={statusIcon} {...rowProps} />;
}
