import { CONFORMANCE_SUITES } from './suites';

const MAX_PRINTED_MISMATCH_COUNT = 20;

async function runSuites(dataDirectory: string | undefined): Promise<void> {
  if (!dataDirectory) throw new Error('Usage: npm run conformance -- <data directory>');
  for (const suite of CONFORMANCE_SUITES) {
    const { caseCount, mismatches, notes = [] } = await suite.runCases(dataDirectory);
    console.log(`${suite.name}: ${caseCount - mismatches.length} of ${caseCount} match`);
    const details = [...notes, ...mismatches.slice(0, MAX_PRINTED_MISMATCH_COUNT)];
    for (const detail of details) console.log(`  ${detail}`);
    if (caseCount === 0 || mismatches.length > 0) process.exitCode = 1;
  }
}

runSuites(process.argv[2]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
