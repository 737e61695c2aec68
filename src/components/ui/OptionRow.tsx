import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow, type RowContent } from '@/components/ui/ListRow';

interface OptionRowProps extends RowContent {
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several options can be selected. */
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'success' : 'circle'}
      tone={isSelected ? 'accent' : 'neutral'}
      size={22}
    />
  );
}

export function OptionRow({
  isSelected,
  role = 'radio',
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={<SelectionMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
