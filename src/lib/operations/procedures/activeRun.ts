import { MODES_BY_KIND, type ProcedureBinding } from '../../catalog/procedures/procedureBinding';
import {
  PROCEDURE_FLOWS,
  type ProcedureFlow,
  type StepId,
} from '../../catalog/procedures/procedureFlows';
import { saveProcedureRun, type ProcedureRun, type Readings } from '../../db/procedureRuns';
import type { LiveParameter } from '../liveData/liveParameter';
import { readParameters } from '../liveData/readParameters';
import type { OperationContext } from '../operationContext';
import { assertChecksPassed } from './preconditions';
import { readChecklist } from './readChecklist';
import { createReadings } from './readings';
import type { RunControl } from './runControl';
import type { RunProgress, RunRequest } from './runRequest';

function createRun(
  { clock, createUuid }: OperationContext,
  { vehicle, input }: RunRequest,
  { procedure, kind }: ProcedureBinding,
): ProcedureRun {
  return {
    id: createUuid(),
    vehicleId: vehicle.id,
    procedure,
    mode: MODES_BY_KIND[kind],
    state: 'checking',
    startedAt: clock.getTimeMs(),
    endedAt: null,
    isUnfinished: true,
    reason: null,
    input,
    readingsBefore: {},
    readingsAfter: {},
    sensorIds: [],
    findings: [],
    zeroPoints: null,
    isStopConfirmed: null,
  };
}

/** The state of one run, and the actions that every kind of binding shares. */
export class ActiveRun {
  readonly flow: ProcedureFlow;
  readonly control: RunControl;
  progress: RunProgress;
  private sources: readonly LiveParameter[] = [];

  constructor(
    readonly context: OperationContext,
    readonly request: RunRequest,
    private readonly binding: ProcedureBinding,
  ) {
    this.flow = PROCEDURE_FLOWS[binding.procedure];
    this.control = request.control;
    this.progress = {
      run: createRun(context, request, binding),
      stepId: 'checks',
      userAction: null,
      isCancellable: true,
      isCarUnresponsive: false,
      monitoredChecks: [],
      startTimeMs: context.clock.getMonotonicTimeMs(),
    };
  }

  updateProgress(changes: Partial<RunProgress>): void {
    this.progress = { ...this.progress, ...changes };
    this.request.onProgress?.(this.progress);
  }

  updateRun(changes: Partial<ProcedureRun>): void {
    this.updateProgress({ run: { ...this.progress.run, ...changes } });
  }

  /** Reports the changed run after storing it, and also when storing fails. */
  async saveRun(changes: Partial<ProcedureRun>): Promise<void> {
    try {
      await saveProcedureRun(this.context.database, { ...this.progress.run, ...changes });
    } finally {
      this.updateRun(changes);
    }
  }

  startStep(stepId: StepId, userAction: RunProgress['userAction'] = null): void {
    this.updateProgress({ stepId, userAction });
  }

  /** Sends nothing and has no timeout. */
  async waitForUser(stepId: StepId): Promise<void> {
    this.startStep(stepId, 'confirm');
    await this.control.waitForConfirmation(stepId);
    this.updateProgress({ userAction: null });
  }

  /** Also takes the readings that the result is compared with. */
  async assertPreconditions(): Promise<void> {
    const checklist = await readChecklist(this.context.database, this.request, this.binding);
    this.sources = checklist.sources;
    this.updateRun({
      readingsBefore: createReadings(checklist.sources),
      sensorIds: checklist.sensorIds,
    });
    this.control.assertNotInterrupted();
    assertChecksPassed(checklist.checks);
  }

  /** Reads the same sources as before the start, so that the values are comparable. */
  async readCurrentValues(): Promise<Readings> {
    const readings = createReadings(await readParameters(this.request, this.sources));
    this.updateRun({ readingsAfter: readings });
    return readings;
  }
}
