import type { JournalRow, JournalState } from '../../db/writeJournal';
import { waitForDelay, type Clock } from '../../device/clock';
import { describeError, type ErrorKind } from '../../i18n/describeError';
import { formatHex, parseHex } from '../../protocol/hex';
import type { ModuleChannel } from '../diagnostics/moduleChannel';
import type { OperationContext } from '../operationContext';
import { commitAfterWrite, commitJournalRow, getJournalState, supersedeOpenRows } from './journal';
import { readRecordBytes, writeRecordBytes } from './protocols/writeProtocols';
import type { WriteRequest, WriteResult } from './writeRequest';

/** Some modules acknowledge a write before they have stored it. */
const READ_BACK_DELAY_MS = 2000;

interface SendOptions extends Pick<WriteRequest, 'onProgress'> {
  /** The last check before the request. When it rejects, nothing is sent. */
  assertPreconditions: () => Promise<void>;
}

interface ReadBack {
  state: JournalState;
  failure: ErrorKind | null;
}

/** Resolves to why the request failed, or null. */
async function sendWrite(
  context: OperationContext,
  channel: ModuleChannel,
  { vehicleId, identity, record, beforeHex, afterHex }: JournalRow,
  assertPreconditions: SendOptions['assertPreconditions'],
): Promise<ErrorKind | null> {
  const bytes = { oldBytes: parseHex(beforeHex), newBytes: parseHex(afterHex) };
  try {
    await assertPreconditions();
    await writeRecordBytes(channel, record.protocol, { context, vehicleId, identity, ...bytes });
    return null;
  } catch (error) {
    return describeError(error).kind;
  }
}

async function readBackOnce(channel: ModuleChannel, row: JournalRow): Promise<ReadBack> {
  try {
    const bytes = await readRecordBytes(channel, row.record.protocol);
    return { state: getJournalState(row, formatHex(bytes)), failure: null };
  } catch (error) {
    return { state: 'open', failure: describeError(error).kind };
  }
}

async function readBackRecord(
  clock: Clock,
  channel: ModuleChannel,
  row: JournalRow,
): Promise<ReadBack> {
  const readBack = await readBackOnce(channel, row);
  if (readBack.state === 'verified' || readBack.failure === 'connectionLost') return readBack;
  await waitForDelay(clock, READ_BACK_DELAY_MS);
  return readBackOnce(channel, row);
}

function createWriteResult(readBack: ReadBack, sendFailure: ErrorKind | null): WriteResult {
  if (readBack.state === 'verified') return { outcome: 'verified', failure: null };
  return {
    outcome: readBack.state === 'failed' ? 'failed' : 'unfinished',
    failure: sendFailure ?? readBack.failure ?? 'readBackMismatch',
  };
}

function saveOutcome({ database }: OperationContext, row: JournalRow): Promise<void> {
  return commitAfterWrite(database, async (transaction) => {
    await commitJournalRow(transaction, row);
    // A procedure replaces its whole record, which also repairs an earlier, interrupted run.
    if (row.action === 'procedure' && row.state === 'verified') {
      await supersedeOpenRows(transaction, row.vehicleId, row.record.id);
    }
  });
}

/** Sends the write of the committed `row` once, and lets the read-back decide. Never rejects. */
export async function sendAndVerifyWrite(
  context: OperationContext,
  channel: ModuleChannel,
  row: JournalRow,
  { onProgress, assertPreconditions }: SendOptions,
): Promise<WriteResult> {
  onProgress?.('writing');
  const sendFailure = await sendWrite(context, channel, row, assertPreconditions);
  onProgress?.('verifying');
  const readBack = await readBackRecord(context.clock, channel, row);
  const result = createWriteResult(readBack, sendFailure);
  await saveOutcome(context, { ...row, state: readBack.state, failure: result.failure });
  return result;
}
