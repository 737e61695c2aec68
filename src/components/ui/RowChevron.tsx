import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { colors, sizes } from '@/constants/theme';

/** Marks a row that opens another screen. */
export function RowChevron(): ReactElement {
  return <Icon name="chevronRight" size={sizes.smallIcon} color={colors.inactiveIcon} />;
}
