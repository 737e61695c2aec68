import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import type { LabeledValue } from '@/components/ui/ValueGrid';
import { ValueRow } from '@/components/ui/ValueLine';

interface ValueRowGroupProps {
  title: string;
  items: readonly LabeledValue[];
}

/** Renders nothing without `items`. */
export function ValueRowGroup({ title, items }: ValueRowGroupProps): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <RowGroup title={title}>
      {items.map(({ label, value }) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
    </RowGroup>
  );
}
