import type { Fault } from '../../db/faults';
import { STATUS_BITS, type DtcStatusFormat } from '../../protocol/dtcStatus';
import { isPermanentOnly } from './faultRules';

function combineFaults(makerFault: Fault, obdFault: Fault): Fault {
  const { code, numbering, obdLists } = obdFault;
  const status = makerFault.isStatusReported ? makerFault.status : obdFault.status;
  return { ...makerFault, code, numbering, obdLists, status, isStatusReported: true };
}

function mergeByCode(makerFaults: readonly Fault[], obdFaults: readonly Fault[]): Fault[] {
  const mergedFaults = makerFaults.map((makerFault) => {
    const obdFault = obdFaults.find(({ code }) => code === makerFault.code);
    return obdFault ? combineFaults(makerFault, obdFault) : makerFault;
  });
  const makerCodes = makerFaults.map(({ code }) => code);
  return [...mergedFaults, ...obdFaults.filter(({ code }) => !makerCodes.includes(code))];
}

/**
 * Modes 03 and 07 list the emission-related entries whose confirmed or pending bit is set. A memory
 * without those bits is only known to hold the confirmed ones.
 */
function canBeSameFault(
  makerFault: Fault,
  obdFault: Fault,
  statusFormat: DtcStatusFormat,
): boolean {
  const list = obdFault.obdLists.includes('confirmed') ? 'confirmed' : 'pending';
  if (statusFormat !== 'iso14229') return list === 'confirmed';
  return ((makerFault.makerRecord?.statusByte ?? 0) & STATUS_BITS[list]) !== 0;
}

/** Maps an OBD-II fault to a maker's number only where elimination leaves one candidate. */
function pairFaults(
  makerFaults: readonly Fault[],
  obdFaults: readonly Fault[],
  statusFormat: DtcStatusFormat,
): Map<Fault, Fault> {
  const pairs = new Map<Fault, Fault>();

  function findSoleCandidate(obdFault: Fault): Fault | undefined {
    const candidates = makerFaults
      .filter((fault) => ![...pairs.values()].includes(fault))
      .filter((fault) => canBeSameFault(fault, obdFault, statusFormat));
    return candidates.length === 1 ? candidates[0] : undefined;
  }

  for (const obdFault of obdFaults) {
    const candidate = findSoleCandidate(obdFault);
    const isContested = obdFaults.some(
      (other) => other !== obdFault && !pairs.has(other) && findSoleCandidate(other) === candidate,
    );
    if (candidate && !isContested) pairs.set(obdFault, candidate);
  }
  return pairs;
}

/**
 * Leaves one possible duplicate in `makerFaults` uncounted for each of `obdFaults`. One that
 * requests the lamp is the most likely to be emission-related.
 */
function markOverlap(
  makerFaults: readonly Fault[],
  obdFaults: readonly Fault[],
  statusFormat: DtcStatusFormat,
): Fault[] {
  const overlaps = new Map<Fault, Fault['overlap']>();
  for (const obdFault of obdFaults) {
    const candidates = makerFaults.filter(
      (fault) =>
        overlaps.get(fault) !== 'uncounted' && canBeSameFault(fault, obdFault, statusFormat),
    );
    const duplicate = candidates.find((fault) => fault.isLampRequested) ?? candidates[0];
    for (const fault of candidates) {
      overlaps.set(fault, fault === duplicate ? 'uncounted' : 'counted');
    }
  }
  return makerFaults.map((fault) => ({ ...fault, overlap: overlaps.get(fault) ?? null }));
}

/**
 * Joins the manufacturer's fault memory of one module with its OBD-II codes, so that no fault is
 * counted twice and none is hidden.
 */
export function mergeFaults(
  makerFaults: readonly Fault[],
  obdFaults: readonly Fault[],
  statusFormat: DtcStatusFormat,
): Fault[] {
  const saeFaults = mergeByCode(
    makerFaults.filter(({ numbering }) => numbering === 'sae'),
    obdFaults,
  );
  const numberedFaults = makerFaults.filter(({ numbering }) => numbering === 'maker');
  const currentObdFaults = saeFaults.filter(
    (fault) => !fault.makerRecord && !isPermanentOnly(fault),
  );
  const pairs = pairFaults(numberedFaults, currentObdFaults, statusFormat);
  const pairedMakerFaults = new Set(pairs.values());
  return [
    ...saeFaults.map((saeFault) => {
      const makerFault = pairs.get(saeFault);
      return makerFault ? combineFaults(makerFault, saeFault) : saeFault;
    }),
    ...markOverlap(
      numberedFaults.filter((fault) => !pairedMakerFaults.has(fault)),
      currentObdFaults.filter((fault) => !pairs.has(fault)),
      statusFormat,
    ),
  ];
}
