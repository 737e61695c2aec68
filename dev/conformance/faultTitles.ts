import { join } from 'node:path';

import type { FaultIdentity } from '@/lib/catalog/dtc/faultIdentity';
import { readLines } from './readLines';

/** A row of `dtc/generic.tsv`. */
export interface FaultTitle {
  id: string;
  fault: FaultIdentity;
  title: string;
}

export function loadFaultTitles(dataDirectory: string): FaultTitle[] {
  const rows = readLines(join(dataDirectory, 'dtc', 'generic.tsv')).slice(1);
  return rows.map((row) => {
    const [code = '', title = ''] = row.split('\t');
    return { id: code, fault: { code, numbering: 'sae', family: null }, title };
  });
}
