import type { ReactElement } from 'react';

import { TechnicalDetails } from '@/components/ui/TechnicalDetails';
import type { ModuleIdentity } from '@/lib/db/backups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { formatHex, parseHex } from '@/lib/protocol/hex';

const FIELD_IDS = ['address', 'vin', 'partNumber', 'softwareVersion'] as const;

interface StoredBytesDetailsProps {
  address: string;
  identity: ModuleIdentity;
  records: readonly { label: string; hex: string }[];
}

/** Everything that a garage needs to put a module right with its own tool. */
export function StoredBytesDetails({
  address,
  identity,
  records,
}: StoredBytesDetailsProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const fields = { address, ...identity };
  const identityItems = FIELD_IDS.flatMap((fieldId) => {
    const value = fields[fieldId];
    return value ? [{ label: formatMessage(`customize.details.${fieldId}`), value }] : [];
  });
  const recordItems = records.map(({ label, hex }) => ({
    label,
    value: formatHex(parseHex(hex), ' '),
  }));
  return <TechnicalDetails items={[...identityItems, ...recordItems]} />;
}
