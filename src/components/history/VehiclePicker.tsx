import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/FilterChips';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { formatVehicleModel } from '@/lib/catalog/vehicles/formatVehicleModel';
import type { Vehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { useVehicles } from '@/lib/hooks/garage/useVehicles';

/** Changes the app's active vehicle, so that History and the tools always show the same car. */
export function VehiclePicker({ activeVehicle }: { activeVehicle: Vehicle }): ReactElement {
  const { formatMessage } = useLocalizer();
  const vehicles = useVehicles().data ?? [];
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const [isOpen, setIsOpen] = useState(false);

  function selectVehicle(activeVehicleId: string): void {
    updatePreferences({ activeVehicleId });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={activeVehicle.nickname}
        aria-label={formatMessage('history.changeVehicle', { name: activeVehicle.nickname })}
        trailingIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={formatMessage('history.chooseVehicle')}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {vehicles.map((vehicle) => (
            <OptionRow
              key={vehicle.id}
              icon="vehicle"
              title={vehicle.nickname}
              subtitle={formatVehicleModel(vehicle)}
              isSelected={vehicle.id === activeVehicle.id}
              onPress={() => selectVehicle(vehicle.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
