import type {
  Finding,
  MileageComparison,
  MileageRecord,
  MileageRelation,
  Verdicts,
} from '../../../db/usedCarFindings';
import { groupBy } from '../../../groupBy';

/** Modules count separately. In OBDb, a Golf's engine and cluster differ by 1.4 %, half of this. */
const DRIFT_RATIO = 0.03;
/** Covers factory test distance, which the dashboard omits, and modules that save once per trip. */
const MIN_DRIFT_KM = 200;

/** Of the comparisons in one group, the one whose relation comes first is shown. */
const RELATION_PRIORITY = ['higher', 'matches', 'uncertain', 'lower', 'earlier', null] as const;

type Counter = Pick<MileageRecord, 'candidatesKm' | 'resolutionKm' | 'wrapKm'>;

interface Interpretation {
  dashboardKm: number;
  mileageKm: number;
  /** The distance that the record is ahead of the dashboard, as a multiple of the tolerance. */
  deviation: number;
}

/** A rollback by less than this cannot be distinguished from drift. */
export function getMaxDriftKm(dashboardKm: number): number {
  return Math.max(MIN_DRIFT_KM, dashboardKm * DRIFT_RATIO);
}

function isDashboardRecord({ module, source }: MileageRecord): boolean {
  return module.kind === 'instruments' && source === 'odometer';
}

/** Every pair of candidates, the smallest deviation first. */
function listInterpretations(dashboard: Counter, record: Counter): Interpretation[] {
  const resolutionKm = dashboard.resolutionKm + record.resolutionKm;
  return dashboard.candidatesKm
    .flatMap((dashboardKm) => {
      const toleranceKm = getMaxDriftKm(dashboardKm) + resolutionKm;
      return record.candidatesKm.map((mileageKm) => ({
        dashboardKm,
        mileageKm,
        deviation: (mileageKm - dashboardKm) / toleranceKm,
      }));
    })
    .sort((left, right) => Math.abs(left.deviation) - Math.abs(right.deviation));
}

/** The candidates of `counter` after one overflow. A counter that cannot overflow has none. */
function unwrapCounter(counter: Counter): Counter {
  const { candidatesKm, wrapKm } = counter;
  return { ...counter, candidatesKm: wrapKm ? candidatesKm.map((km) => km + wrapKm) : [] };
}

/** The interpretations in which both agree, also after one of the counters has wrapped. */
function listMatches(dashboard: Counter, record: Counter): Interpretation[] {
  return [
    ...listInterpretations(dashboard, record),
    ...listInterpretations(unwrapCounter(dashboard), record),
    ...listInterpretations(dashboard, unwrapCounter(record)),
  ].filter(({ deviation }) => Math.abs(deviation) <= 1);
}

function getRelation(dashboard: Counter, record: MileageRecord): MileageRelation {
  const isOdometer = record.source === 'odometer';
  if (listMatches(dashboard, record).length > 0) return isOdometer ? 'matches' : 'earlier';
  const deviations = listInterpretations(dashboard, record).map(({ deviation }) => deviation);
  if (Math.min(...deviations) > 0) return 'higher';
  if (Math.max(...deviations) > 0) return 'uncertain';
  return isOdometer ? 'lower' : 'earlier';
}

function compareRecord(dashboard: Counter | undefined, record: MileageRecord): MileageComparison {
  const { module, source, candidatesKm } = record;
  const lowestKm = Math.min(...candidatesKm);
  if (!dashboard) return { module, source, mileageKm: lowestKm, relation: null };
  const nearestInterpretation =
    listMatches(dashboard, record)[0] ?? listInterpretations(dashboard, record)[0];
  return {
    module,
    source,
    mileageKm: nearestInterpretation?.mileageKm ?? lowestKm,
    relation: getRelation(dashboard, record),
  };
}

/** Equal for the odometers of one module, which can have two addresses, and for one kind of event. */
function getGroupKey({ module, source }: MileageComparison): string {
  return source === 'odometer' ? module.kind : source;
}

function comparePriority(left: MileageComparison, right: MileageComparison): number {
  const rankDifference =
    RELATION_PRIORITY.indexOf(left.relation) - RELATION_PRIORITY.indexOf(right.relation);
  return rankDifference || right.mileageKm - left.mileageKm;
}

/** The cluster's counters are not independent of the dashboard: they can contradict, not confirm. */
function isInformative({ module, source, relation }: MileageComparison): boolean {
  return module.kind !== 'instruments' || source === 'fault' || relation === 'higher';
}

function selectComparisons(comparisons: readonly MileageComparison[]): MileageComparison[] {
  const groups = groupBy(comparisons.filter(isInformative), getGroupKey);
  return groups.map((group) => group.sort(comparePriority)[0]);
}

function getVerdict(
  dashboard: Counter | undefined,
  comparisons: readonly MileageComparison[],
): Verdicts['mileage'] {
  if (!dashboard) {
    return {
      result: 'notRead',
      reason: comparisons.length > 0 ? 'dashboardUnread' : 'notReported',
    };
  }
  const relations = comparisons.map(({ relation }) => relation);
  if (relations.includes('higher')) return { result: 'flagged', reason: 'mileageHigher' };
  if (relations.includes('matches')) return { result: 'passed', reason: 'mileageMatches' };
  if (relations.includes('uncertain')) return { result: 'notRead', reason: 'mileageUncertain' };
  return { result: 'notRead', reason: 'mileageUnconfirmed' };
}

/** Another module's odometer that agrees with one candidate settles the dashboard's unit and wrap. */
function findDashboardCounter(records: readonly MileageRecord[]): Counter | undefined {
  const dashboard = records.find(isDashboardRecord);
  if (!dashboard) return undefined;
  const [match] = records
    .filter((record) => record.source === 'odometer' && !isDashboardRecord(record))
    .flatMap((record) => listMatches(dashboard, record));
  return match ? { ...dashboard, candidatesKm: [match.dashboardKm] } : dashboard;
}

function getDashboardOrigin(dashboard: Counter | undefined): Finding<'mileage'>['dashboardOrigin'] {
  if (!dashboard) return 'unread';
  return dashboard.candidatesKm.length > 1 ? 'uncertain' : 'read';
}

/** `enteredKm` is the figure that the buyer sees, and replaces the cluster's own record. */
export function evaluateMileage(records: MileageRecord[], enteredKm?: number): Finding<'mileage'> {
  const isEntered = enteredKm !== undefined;
  const dashboard = isEntered
    ? { candidatesKm: [enteredKm], resolutionKm: 1, wrapKm: null }
    : findDashboardCounter(records);
  const comparisons = selectComparisons(records.map((record) => compareRecord(dashboard, record)));
  return {
    checkId: 'mileage',
    ...getVerdict(dashboard, comparisons),
    dashboardKm: dashboard?.candidatesKm[0] ?? null,
    dashboardOrigin: isEntered ? 'entered' : getDashboardOrigin(dashboard),
    comparisons,
    records,
  };
}
