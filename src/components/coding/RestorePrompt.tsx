import { useState, type ReactElement } from 'react';

import { ChangeList } from '@/components/coding/ChangeList';
import { UndoDialog } from '@/components/coding/UndoDialog';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useWriteJournalRows } from '@/lib/hooks/coding/useBackups';
import { useInterruptedWriteIds } from '@/lib/hooks/coding/useCodingReads';
import { useConnectedVehicle } from '@/lib/hooks/connection/useConnectedVehicle';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWriteStore } from '@/lib/hooks/coding/useWriteStore';
import { getWriteOutcome } from '@/lib/operations/coding/journal';
import { createUndo } from '@/lib/operations/coding/undoWrite';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

interface PromptSheetProps {
  car: ConnectedVehicle;
  writeId: string;
  onClose: () => void;
}

function PromptSheet({ car, writeId, onClose }: PromptSheetProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const { data: rows } = useWriteJournalRows(writeId);
  if (!rows) return null;
  const outcome = getWriteOutcome(rows);
  const undo = createUndo(rows);
  const sheetProps = {
    title: formatMessage('customize.prompt.title'),
    message: formatMessage(`customize.prompt.${outcome}`, { vehicle: car.vehicle.nickname }),
    onClose,
  };
  if (!undo) {
    return (
      <Sheet
        isVisible
        {...sheetProps}
        footer={<Button label={formatMessage('common.close')} onPress={onClose} />}
      >
        <ChangeList status="attempted" differences={rows} />
      </Sheet>
    );
  }
  const cancelLabel = formatMessage(
    `customize.prompt.${outcome === 'unfinished' ? 'later' : 'keep'}`,
  );
  return (
    <UndoDialog {...sheetProps} car={car} writeId={writeId} undo={undo} cancelLabel={cancelLabel} />
  );
}

/** Mounted for the life of one connection. It asks about one write at a time. */
function PromptQueue({ car }: { car: ConnectedVehicle }): ReactElement | null {
  const [writeIndex, setWriteIndex] = useState(0);
  const writeId = useInterruptedWriteIds(car)[writeIndex];
  const isFlowOpen = useWriteStore(({ flow }) => flow !== null);
  if (!writeId || isFlowOpen) return null;
  return (
    <PromptSheet
      key={writeId}
      car={car}
      writeId={writeId}
      onClose={() => setWriteIndex(writeIndex + 1)}
    />
  );
}

/** On any screen, offers a restore when a car with an open journal row is connected. */
export function RestorePrompt(): ReactElement | null {
  const car = useConnectedVehicle();
  return car && <PromptQueue key={car.vehicle.id} car={car} />;
}
