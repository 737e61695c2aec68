import { millisecondsInSecond } from 'date-fns/constants';
import type { Sample } from './pollParameters';

export const SERIES_DURATION_MS = 60_000;

/** The achieved rate is the mean over this many samples. */
const RATE_SAMPLE_COUNT = 12;

export interface SampleSeries {
  /** The last `SERIES_DURATION_MS`, oldest first. */
  samples: readonly Sample[];
  /** The latest value, however old. Null before the first one. */
  lastValue: number | null;
}

export type SeriesById = Readonly<Partial<Record<string, SampleSeries>>>;

/** `stale` has a value, but not from the latest request. `missing` has never had one. */
export type Freshness = 'waiting' | 'current' | 'stale' | 'missing';

export const EMPTY_SERIES: SampleSeries = { samples: [], lastValue: null };

export function appendSample({ samples, lastValue }: SampleSeries, sample: Sample): SampleSeries {
  // A slow request is dated before the gaps that were recorded while it ran, and replaces them.
  const keptSamples = samples.filter(
    ({ timeMs }) => timeMs >= sample.timeMs - SERIES_DURATION_MS && timeMs <= sample.timeMs,
  );
  return { samples: [...keptSamples, sample], lastValue: sample.value ?? lastValue };
}

export function getFreshness({ samples, lastValue }: SampleSeries): Freshness {
  const latestSample = samples.at(-1);
  if (!latestSample) return 'waiting';
  if (latestSample.value !== null) return 'current';
  return lastValue === null ? 'missing' : 'stale';
}

/** Samples per second since the last gap. Null until there are two. */
export function getSampleRate({ samples }: SampleSeries): number | null {
  const recentSamples = samples.slice(-RATE_SAMPLE_COUNT);
  const gapIndex = recentSamples.map(({ value }) => value).lastIndexOf(null);
  const [first, ...laterSamples] = recentSamples.slice(gapIndex + 1);
  const last = laterSamples.at(-1);
  if (!first || !last) return null;
  const durationSeconds = (last.timeMs - first.timeMs) / millisecondsInSecond;
  return laterSamples.length / durationSeconds;
}
