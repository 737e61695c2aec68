/**
 * - `recorded`: a capture from a real car shows it.
 * - `documented`: a tool used on real cars or a maintained reference states it.
 * - `reported`: one post, a second-hand citation or untested code.
 */
export type EvidenceGrade = 'recorded' | 'documented' | 'reported';

/** The cases that ship on weaker evidence, because the record is read, backed up and read back. */
export type EvidenceException =
  'fordAsBuilt' | 'mqbSeatBelt' | 'mqbInspectionCounters' | 'toyotaBuzzers';

/** Why a state-changing request may be sent to a real car (docs/write-safety.md). */
export interface Evidence {
  grade: EvidenceGrade;
  /** Public repositories as `owner/name`, or web addresses. */
  sources: readonly string[];
  exception?: EvidenceException;
}
