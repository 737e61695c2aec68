export interface SuiteResult {
  caseCount: number;
  /** One description for each case that failed. */
  mismatches: string[];
  /** Further lines for the report, which do not fail the suite. */
  notes?: string[];
}

export interface ConformanceSuite {
  name: string;
  runCases(dataDirectory: string): Promise<SuiteResult>;
}

/** Runs `checkCase` on each of `cases`. A case fails by throwing. */
export async function checkCases<Case extends { id: string }>(
  cases: readonly Case[],
  checkCase: (testCase: Case) => Promise<void> | void,
): Promise<SuiteResult> {
  const mismatches: string[] = [];
  for (const testCase of cases) {
    try {
      await checkCase(testCase);
    } catch (error) {
      mismatches.push(`${testCase.id}: ${String(error)}`);
    }
  }
  return { caseCount: cases.length, mismatches };
}
