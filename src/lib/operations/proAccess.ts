/** The part of the entitlement that operations check. */
export interface ProAccess {
  pro: boolean;
}

export type ProFeature = 'clearCodes' | 'writeSetting' | 'runProcedure' | 'advancedDiagnostics';

export class ProRequiredError extends Error {
  readonly code = 'proRequired';

  constructor(feature: ProFeature) {
    super(`Feature "${feature}" requires an entitlement with pro = true`);
  }
}

export function assertProAccess(entitlement: ProAccess, feature: ProFeature): void {
  if (!entitlement.pro) throw new ProRequiredError(feature);
}
