import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { VehicleCard } from '@/components/garage/VehicleCard';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { cardSurface, colors, sizes, spacing, toneColors } from '@/constants/theme';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const DELETE_ACTION_NAME = 'delete';

interface SwipeableVehicleCardProps {
  vehicle: GarageVehicle;
  isActive: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

/** A swipe to the left reveals "Delete". Screen readers get it as an action of the card. */
export function SwipeableVehicleCard({
  vehicle,
  isActive,
  onOpen,
  onDelete,
}: SwipeableVehicleCardProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const deleteLabel = formatMessage('garage.deletion.action', { name: vehicle.nickname });

  function handleDeletePress(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function handleCardPress(): void {
    if (!isSwiped) onOpen();
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (event.nativeEvent.actionName === DELETE_ACTION_NAME) onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.cardBackground}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <HapticPressable
          aria-label={deleteLabel}
          aria-hidden={!isSwiped}
          onPress={handleDeletePress}
          style={styles.deleteButton}
        >
          <Icon name="delete" size={sizes.largeIcon} tone="danger" />
          <AppText variant="label" tone="danger">
            {formatMessage('common.delete')}
          </AppText>
        </HapticPressable>
      )}
    >
      <HapticPressable
        accessibilityHint={formatMessage('garage.card.openHint')}
        accessibilityActions={[{ name: DELETE_ACTION_NAME, label: deleteLabel }]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handleCardPress}
      >
        <VehicleCard vehicle={vehicle} isActive={isActive} />
      </HapticPressable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that the delete button does not show through a pressed card.
  cardBackground: { ...cardSurface, backgroundColor: colors.screenBackground },
  deleteButton: {
    ...cardSurface,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    marginLeft: spacing.small,
    backgroundColor: toneColors.danger.background,
  },
});
