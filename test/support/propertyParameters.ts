const DEFAULT_RUN_COUNT = 200;

/** Parameters for `fc.assert`: a fixed seed, and `PROPERTY_RUN_COUNT` runs when that is set. */
export const PROPERTY_PARAMETERS = {
  seed: 327,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? DEFAULT_RUN_COUNT),
};
