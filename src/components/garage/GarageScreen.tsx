import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteVehicleDialog } from '@/components/garage/DeleteVehicleDialog';
import { EmptyGarage } from '@/components/garage/EmptyGarage';
import { GarageQueryState } from '@/components/garage/GarageQueryState';
import { SwipeableVehicleCard } from '@/components/garage/SwipeableVehicleCard';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { UsedCarCheckLink } from '@/components/usedCarReport/UsedCarCheckLink';
import { spacing } from '@/constants/theme';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { useActiveVehicle, useVehicles } from '@/lib/hooks/garage/useVehicles';

/** Enough cards to fill the tallest phone screen. */
const INITIAL_CARD_COUNT = 4;

/** The tools for a car that is not in the garage yet. */
function OtherCarLinks(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <View style={styles.links}>
      <UsedCarCheckLink href="/connect?purpose=usedCarCheck" />
      <RowGroup>
        <ListRow
          icon="compatibility"
          title={formatMessage('compatibility.question')}
          subtitle={formatMessage('compatibility.invitation')}
          onPress={() => router.navigate('/compatibility')}
        />
      </RowGroup>
    </View>
  );
}

export function GarageScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  const vehicles = useVehicles().data;
  const activeVehicle = useActiveVehicle();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const [vehicleToDelete, setVehicleToDelete] = useState<GarageVehicle | null>(null);
  const closeDialog = (): void => setVehicleToDelete(null);

  function openVehicle(vehicleId: string): void {
    updatePreferences({ activeVehicleId: vehicleId });
    router.navigate('/vehicle');
  }

  const addButton = (
    <IconButton
      isFilled
      icon="add"
      label={formatMessage('garage.addVehicle')}
      onPress={() => router.navigate('/vehicle-form')}
    />
  );
  return (
    <Screen
      variant="tab"
      title={formatMessage('garage.title')}
      titleAccessory={activeVehicle && addButton}
      isScrollable={!activeVehicle}
    >
      {activeVehicle ? (
        <ScreenList
          hasGaps
          data={vehicles}
          initialNumToRender={INITIAL_CARD_COUNT}
          windowSize={5}
          ListFooterComponent={OtherCarLinks}
          renderItem={({ item: vehicle }) => (
            <SwipeableVehicleCard
              vehicle={vehicle}
              isActive={vehicle.id === activeVehicle.id}
              onOpen={() => openVehicle(vehicle.id)}
              onDelete={() => setVehicleToDelete(vehicle)}
            />
          )}
        />
      ) : (
        <GarageQueryState>
          <EmptyGarage />
          <OtherCarLinks />
        </GarageQueryState>
      )}
      {activeVehicle && vehicleToDelete && (
        <DeleteVehicleDialog
          vehicle={vehicleToDelete}
          onDeleted={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.gap },
});
