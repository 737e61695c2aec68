import type { AdapterTransport } from '@/lib/adapter/adapterTransport';
import { Elm327Driver } from '@/lib/adapter/elm327Driver';
import { ReplyBuffer } from '@/lib/adapter/replyBuffer';
import { TrafficLog } from '@/lib/adapter/trafficLog';
import type { ObdProtocol } from '@/lib/protocol/obdProtocol';

import { Emitter } from '../simulator/emitter';
import { VirtualClock } from './virtualClock';

/** Returns the adapter's text, prompt included, or undefined for the default reply. */
type ReplyScript = (command: string) => string | undefined;

function getDefaultReply(command: string) {
  if (command === 'ATZ') return 'ELM327 v1.4b\r\r>';
  if (command === 'ATMA') return 'STOPPED\r\r>';
  return command.startsWith('AT') ? 'OK\r\r>' : 'NO DATA\r\r>';
}

/** Answers each command with its next text in `repliesByCommand`. The last one repeats. */
export function createReplyScript(
  repliesByCommand: Partial<Record<string, string | string[]>>,
): ReplyScript {
  const queues = new Map(
    Object.entries(repliesByCommand).map(([command, replies]) => [command, [replies].flat()]),
  );
  return (command) => {
    const queue = queues.get(command) ?? [];
    return queue.length > 1 ? queue.shift() : queue[0];
  };
}

/** Answers every request to the car with `reply`. */
export function createFixedReplyScript(reply: string): ReplyScript {
  return (command) => (command.startsWith('AT') ? undefined : reply);
}

/** A stateless adapter that answers with literal text, at once. */
class ScriptedTransport implements AdapterTransport {
  commandLog: string[] = [];
  private readonly replyBuffer = new ReplyBuffer();
  private readonly replies = new Emitter<string>();

  constructor(private readonly script: ReplyScript) {}

  scan = () => Promise.resolve();
  connect = () => Promise.resolve();
  disconnect = () => Promise.resolve();
  sendInterrupt = () => Promise.resolve();
  addDisconnectListener = () => () => undefined;
  addReplyListener = (listener: (reply: string) => void) => this.replies.addListener(listener);

  send(command: string) {
    this.commandLog.push(command);
    this.emitText(this.script(command) ?? getDefaultReply(command));
    return Promise.resolve();
  }

  emitText(text: string) {
    for (const reply of this.replyBuffer.appendChunk(text)) this.replies.emit(reply);
  }

  /** The commands that an adapter would transmit to the car. */
  listDataCommands() {
    return this.commandLog.filter((command) => !command.startsWith('AT'));
  }
}

/** The real driver after its handshake, on an adapter that counts as genuine. */
export async function startScriptedDriver(
  script: ReplyScript,
  protocol: ObdProtocol = 'can11Bit500k',
) {
  const clock = new VirtualClock();
  const transport = new ScriptedTransport(script);
  const driver = new Elm327Driver(transport, clock, new TrafficLog(clock));
  const firmware = await clock.runUntilSettled(driver.runHandshake());
  driver.selectProtocol(protocol);
  driver.restoreGenuineness('thirdParty');
  transport.commandLog = [];
  return { clock, transport, driver, firmware };
}
