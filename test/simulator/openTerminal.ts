import { FakeAdapter } from '../fakeAdapter';
import type { FakeAdapterOptions } from '../fakeAdapter';
import { VirtualClock } from '../support/virtualClock';
import type { AdapterModelId } from './adapterModels';

type TerminalOptions = Pick<FakeAdapterOptions, 'car' | 'link'> & { model?: AdapterModelId };

/** Connects to a simulated adapter without the app's driver, with echo off and headers on. */
export async function openTerminal({ model = 'telltaleLink', ...options }: TerminalOptions = {}) {
  const clock = new VirtualClock();
  const adapter = new FakeAdapter({ clock, nearbyAdapters: [model], ...options });

  /** Resolves to the non-empty lines of the next reply. */
  async function readReply() {
    const reply = await clock.runUntilSettled(
      new Promise<string>((resolve) => {
        const removeListener = adapter.addReplyListener((text) => {
          removeListener();
          resolve(text);
        });
      }),
    );
    return reply
      .split('\r')
      .map((line) => line.trim())
      .filter(Boolean);
  }

  /** Resolves to the reply to the last command. */
  async function sendCommands(...commands: string[]) {
    let lines: string[] = [];
    for (const command of commands) {
      [lines] = await Promise.all([readReply(), adapter.send(command)]);
    }
    return lines;
  }

  async function selectModule(requestId: string, responseId: string) {
    await sendCommands('ATSP6', `ATSH${requestId}`, `ATCRA${responseId}`);
    await sendCommands(`ATFCSH${requestId}`, 'ATFCSD300000', 'ATFCSM1');
  }

  async function measureDurationMs(command: string) {
    const startTimeMs = clock.getMonotonicTimeMs();
    await sendCommands(command);
    return clock.getMonotonicTimeMs() - startTimeMs;
  }

  await clock.runUntilSettled(adapter.connect(model));
  await sendCommands('ATE0', 'ATH1');
  return { adapter, clock, readReply, sendCommands, selectModule, measureDurationMs };
}
