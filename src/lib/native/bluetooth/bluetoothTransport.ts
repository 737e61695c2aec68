import type {
  AdapterTransport,
  DiscoveredAdapter,
  TransportKind,
} from '../../adapter/adapterTransport';
import { COMMAND_TERMINATOR, INTERRUPT_TEXT, ReplyBuffer } from '../../adapter/replyBuffer';
import { LinkError } from '../../protocol/errors';
import { createTaskQueue, type TaskQueue } from '../../taskQueue';
import type { BluetoothBackend, ChannelListener, SerialChannel } from './bluetoothBackend';

/** One connection, from the call of `connect` until it is closed or lost. */
interface Session {
  abortController: AbortController;
  /** Keeps the chunks of concurrent writes from interleaving. */
  writeQueue: TaskQueue;
  /** Null while connecting. */
  channel: SerialChannel | null;
}

/** An adapter id is this prefix and the device address, so it selects a backend without a scan. */
function getIdPrefix(transport: TransportKind): string {
  return `${transport}:`;
}

/** Presents the Bluetooth backends that this platform has as one `AdapterTransport`. */
export class BluetoothTransport implements AdapterTransport {
  private readonly backends: ReadonlyMap<TransportKind, BluetoothBackend>;
  private readonly replyListeners = new Set<(reply: string) => void>();
  private readonly disconnectListeners = new Set<() => void>();
  /** Orders opening and closing, so the cleanup of one session never disconnects the next. */
  private readonly lifecycleQueue = createTaskQueue();
  private session: Session | null = null;

  constructor(backends: ReadonlyMap<TransportKind, BluetoothBackend>) {
    this.backends = backends;
  }

  async scan(
    onAdapterFound: (adapter: DiscoveredAdapter) => void,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    const scanController = new AbortController();
    signal.addEventListener('abort', () => scanController.abort());
    const scans = [...this.backends].map(([transport, backend]) =>
      backend.scanDevices(
        ({ address, name, rssi }) =>
          onAdapterFound({ id: getIdPrefix(transport) + address, name, transport, rssi }),
        scanController.signal,
      ),
    );
    await Promise.all(scans).finally(() => scanController.abort());
  }

  connect(adapterId: string): Promise<void> {
    void this.disconnect();
    const session: Session = {
      abortController: new AbortController(),
      writeQueue: createTaskQueue(),
      channel: null,
    };
    this.session = session;
    return this.lifecycleQueue.enqueueTask(async () => {
      session.channel = await this.openChannel(adapterId, session);
      if (this.session !== session) {
        throw new LinkError('connectionFailed', `Connecting to "${adapterId}" was cancelled`);
      }
    });
  }

  send(command: string): Promise<void> {
    return this.writeText(command + COMMAND_TERMINATOR);
  }

  sendInterrupt(): Promise<void> {
    return this.writeText(INTERRUPT_TEXT);
  }

  disconnect(): Promise<void> {
    const { session } = this;
    this.session = null;
    session?.abortController.abort();
    return this.lifecycleQueue.enqueueTask(async () => session?.channel?.close());
  }

  addReplyListener(listener: (reply: string) => void): () => void {
    this.replyListeners.add(listener);
    return () => this.replyListeners.delete(listener);
  }

  addDisconnectListener(listener: () => void): () => void {
    this.disconnectListeners.add(listener);
    return () => this.disconnectListeners.delete(listener);
  }

  private openChannel(adapterId: string, session: Session): Promise<SerialChannel> {
    for (const [transport, backend] of this.backends) {
      const prefix = getIdPrefix(transport);
      if (!adapterId.startsWith(prefix)) continue;
      const address = adapterId.slice(prefix.length);
      const listener = this.createChannelListener(session);
      return backend.openChannel(address, listener, session.abortController.signal);
    }
    throw new LinkError('connectionFailed', `adapterId "${adapterId}" names no available backend`);
  }

  private createChannelListener(session: Session): ChannelListener {
    const replyBuffer = new ReplyBuffer();
    return {
      onChunk: (chunk) => {
        if (this.session !== session) return;
        for (const reply of replyBuffer.appendChunk(chunk)) {
          [...this.replyListeners].forEach((listener) => listener(reply));
        }
      },
      onDisconnect: () => this.handleLostSession(session),
    };
  }

  private handleLostSession(session: Session): void {
    if (this.session !== session) return;
    void this.disconnect();
    [...this.disconnectListeners].forEach((listener) => listener());
  }

  private async writeText(text: string): Promise<void> {
    const { session } = this;
    const channel = session?.channel;
    if (!channel) throw new LinkError('connectionLost', 'Cannot write: no adapter is connected');
    await session.writeQueue.enqueueTask(async () => {
      if (this.session !== session) {
        throw new LinkError('connectionLost', 'The connection closed before a queued write');
      }
      try {
        await channel.writeText(text);
      } catch (error) {
        // The adapter may hold part of `text`. The next command would be appended to that part and
        // reach the car as a different request, so the connection ends here.
        this.handleLostSession(session);
        throw new LinkError('connectionLost', `Write failed: ${String(error)}`, { cause: error });
      }
    });
  }
}
