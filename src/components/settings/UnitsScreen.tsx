import type { ReactElement } from 'react';

import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/usePreferences';

const UNIT_OPTIONS = [
  { quantity: 'distance', symbols: ['km', 'mi'] },
  { quantity: 'temperature', symbols: ['°C', '°F'] },
  { quantity: 'pressure', symbols: ['bar', 'kPa', 'psi'] },
] as const;

export function UnitsScreen(): ReactElement {
  const { formatMessage, units } = useLocalizer();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return (
    <Screen title={formatMessage('settings.units.title')}>
      {UNIT_OPTIONS.map(({ quantity, symbols }) => (
        <RowGroup key={quantity} title={formatMessage(`settings.units.${quantity}`)}>
          {symbols.map((symbol) => (
            <OptionRow
              key={symbol}
              title={formatMessage(`settings.units.names.${symbol}`)}
              subtitle={symbol}
              isSelected={units[quantity] === symbol}
              onPress={() => updatePreferences({ units: { ...units, [quantity]: symbol } })}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
