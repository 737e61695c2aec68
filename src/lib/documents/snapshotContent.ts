import type { Snapshot } from '../db/snapshots';
import { groupBy } from '../groupBy';
import type { Localizer } from '../i18n/localizer';
import type { DocumentContent } from './exportDocument';
import { formatQuantity } from './parameterTexts';

export function createSnapshotContent(localizer: Localizer, { values }: Snapshot): DocumentContent {
  const { formatMessage } = localizer;
  const label = formatMessage('history.snapshot.valueCount', { count: values.length });
  return {
    status: { tone: 'neutral', label },
    summaryLines: [],
    sections: groupBy(values, ({ moduleKind }) => moduleKind).map((moduleValues) => ({
      title: formatMessage(`modules.${moduleValues[0].moduleKind}`),
      rows: moduleValues.map(({ quantity, value }) => ({
        label: formatMessage(`quantities.${quantity}`),
        value: formatQuantity(localizer, quantity, value),
      })),
    })),
  };
}
