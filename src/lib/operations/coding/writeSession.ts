import type { WriteProtocol } from '../../catalog/coding/recordDefinition';
import { waitForDelay, type Clock } from '../../device/clock';
import { encodeDiagnosticSessionControl } from '../../protocol/uds/diagnosticSessionControl';
import { encodeTesterPresent } from '../../protocol/uds/testerPresent';
import type { ModuleChannel } from '../diagnostics/moduleChannel';
import { WRITE_PROTOCOLS } from './protocols/writeProtocols';

/** A module leaves a session after 5 s without a request. */
const TESTER_PRESENT_INTERVAL_MS = 2000;

/** Runs `task` in the session of `protocol`. Rejects without running it if the module refuses. */
export async function runInWriteSession<Result>(
  { driver, address }: ModuleChannel,
  protocol: WriteProtocol,
  task: () => Promise<Result>,
): Promise<Result> {
  const { session } = WRITE_PROTOCOLS[protocol.kind];
  if (!session) return task();
  await driver.sendRequest(address, encodeDiagnosticSessionControl(session.sessionType));
  try {
    return await task();
  } finally {
    const endRequest = encodeDiagnosticSessionControl(session.defaultSessionType);
    // The session also ends by timeout, so a failure here must not replace the result of `task`.
    await driver.sendRequest(address, endRequest).catch(() => undefined);
  }
}

/** Sends tester present while `task`, which sends nothing itself, is running. */
export async function keepSessionOpen<Result>(
  { driver, address }: ModuleChannel,
  { protocol, clock }: { protocol: WriteProtocol; clock: Clock },
  task: () => Promise<Result>,
): Promise<Result> {
  if (!WRITE_PROTOCOLS[protocol.kind].session) return task();
  const controller = new AbortController();

  async function repeatTesterPresent(): Promise<void> {
    for (;;) {
      await waitForDelay(clock, TESTER_PRESENT_INTERVAL_MS, controller.signal);
      if (controller.signal.aborted) return;
      // If the session is lost, the module refuses the write, and the read-back reports that.
      await driver.sendRequest(address, encodeTesterPresent()).catch(() => undefined);
    }
  }

  const keepAlive = repeatTesterPresent();
  try {
    return await task();
  } finally {
    controller.abort();
    await keepAlive;
  }
}
