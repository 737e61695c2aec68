import type { ProcedureRun } from '../db/procedureRuns';
import type { Localizer } from '../i18n/localizer';
import { hasRows, type DocumentContent } from './exportDocument';
import {
  describeRunOutcome,
  describeRunState,
  listFindings,
  listReadingChanges,
  listRunDetails,
} from './procedureTexts';

export function createProcedureContent(localizer: Localizer, run: ProcedureRun): DocumentContent {
  const { formatMessage } = localizer;
  const { title, nextStep } = describeRunOutcome(run, localizer);
  return {
    status: describeRunState(run.state, localizer),
    summaryLines: [title, nextStep],
    sections: [
      { title: formatMessage('service.result.findings'), rows: listFindings(run, localizer) },
      { title: formatMessage('service.result.readings'), rows: listReadingChanges(run, localizer) },
      { title: formatMessage('service.result.details'), rows: listRunDetails(run, localizer) },
    ].filter(hasRows),
  };
}
