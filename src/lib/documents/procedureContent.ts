import type { ProcedureRun } from '../db/procedureRuns';
import type { Localizer } from '../i18n/localizer';
import { hasRows, type DocumentContent } from './exportDocument';
import { listFindings, listReadingChanges, listRunDetails } from './procedureResultTexts';
import { describeRunOutcome, describeRunState } from './procedureTexts';

export function createProcedureContent(localizer: Localizer, run: ProcedureRun): DocumentContent {
  const { formatMessage } = localizer;
  const { title, nextStep } = describeRunOutcome(localizer, run);
  return {
    status: describeRunState(localizer, run.state),
    summaryLines: [title, nextStep],
    sections: [
      { title: formatMessage('service.result.findings'), rows: listFindings(localizer, run) },
      { title: formatMessage('service.result.readings'), rows: listReadingChanges(localizer, run) },
      { title: formatMessage('service.result.details'), rows: listRunDetails(localizer, run) },
    ].filter(hasRows),
  };
}
