import { createStore, type StoreApi } from 'zustand';

import { describeError, type ErrorKind } from '@/lib/i18n/describeError';
import type { RecoveryResult } from '@/lib/operations/coding/runRecovery';
import { listRequiredConfirmations } from '@/lib/operations/coding/writePreconditions';
import type {
  WriteConfirmation,
  WriteRequest,
  WriteStage,
} from '@/lib/operations/coding/writeRequest';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

/** A write, restore or undo that the user has asked for. */
export interface WriteJob {
  action: 'setting' | 'restore' | 'undo';
  car: ConnectedVehicle;
  disablesSafetyReminder: boolean;
  runOperation: (request: WriteRequest) => Promise<RecoveryResult>;
}

export type WriteQuestion = WriteConfirmation | 'safetyReminder';

/** `refused`: the operation rejected, so nothing was sent. */
export type WriteJobResult = RecoveryResult | { outcome: 'refused'; failure: ErrorKind };

export type WriteFlow = { job: WriteJob } & (
  | { phase: 'confirming'; question: WriteQuestion; remainingQuestions: readonly WriteQuestion[] }
  | { phase: 'running'; stage: WriteStage }
  | { phase: 'finished'; result: WriteJobResult }
);

export interface WriteState {
  flow: WriteFlow | null;
  /** Asks the job's questions, then runs it. Ignored while another job is running. */
  startJob: (job: WriteJob) => void;
  /** Ignored unless `question` is the one being asked, so a second tap cannot answer the next. */
  confirmQuestion: (question: WriteQuestion) => void;
  /** Ignored while a job is running. */
  closeFlow: () => void;
}

export type WriteStore = StoreApi<WriteState>;

/** The flow belongs to the app, so it survives a lost link and any change of screen. */
export function createWriteStore(): WriteStore {
  return createStore<WriteState>((setState, getState) => {
    async function runJob(job: WriteJob): Promise<void> {
      const onProgress = (stage: WriteStage): void =>
        setState({ flow: { job, phase: 'running', stage } });
      onProgress('checking');
      const result = await job
        .runOperation({ ...job.car, confirmations: listRequiredConfirmations(job.car), onProgress })
        .catch((error: unknown): WriteJobResult => ({
          outcome: 'refused',
          failure: describeError(error).kind,
        }));
      setState({ flow: { job, phase: 'finished', result } });
    }

    function advanceFlow(
      job: WriteJob,
      [question, ...remainingQuestions]: readonly WriteQuestion[],
    ): void {
      if (question) setState({ flow: { job, phase: 'confirming', question, remainingQuestions } });
      else void runJob(job);
    }

    const isRunning = (): boolean => getState().flow?.phase === 'running';
    return {
      flow: null,
      startJob(job) {
        if (isRunning()) return;
        const confirmations = listRequiredConfirmations(job.car);
        advanceFlow(
          job,
          job.disablesSafetyReminder ? ['safetyReminder', ...confirmations] : confirmations,
        );
      },
      confirmQuestion(question) {
        const { flow } = getState();
        if (flow?.phase === 'confirming' && flow.question === question) {
          advanceFlow(flow.job, flow.remainingQuestions);
        }
      },
      closeFlow() {
        if (!isRunning()) setState({ flow: null });
      },
    };
  });
}
