import { EventEmitter, once } from 'node:events';
import { createConnection, type Socket } from 'node:net';

import type { AdapterTransport } from '@/lib/adapter/adapterTransport';
import { COMMAND_TERMINATOR, INTERRUPT_TEXT, ReplyBuffer } from '@/lib/adapter/replyBuffer';
import { LinkError } from '@/lib/protocol/errors';

const CONNECT_TIMEOUT_MS = 5000;
/** One character per byte: adapters emit bytes that are not valid UTF-8. */
const TEXT_ENCODING = 'latin1';

export interface TcpAddress {
  host: string;
  port: number;
}

/** A link to the one ELM327 at `address`: a Wi-Fi adapter or an emulator. */
export class TcpTransport implements AdapterTransport {
  private readonly events = new EventEmitter();
  private socket: Socket | null = null;

  constructor(private readonly address: TcpAddress) {}

  scan(): Promise<void> {
    return Promise.reject(new LinkError('bluetoothUnsupported', 'TCP has no adapter discovery'));
  }

  async connect(): Promise<void> {
    const socket = createConnection({ ...this.address, noDelay: true });
    const replyBuffer = new ReplyBuffer();
    socket.on('data', (chunk) => {
      const replies = replyBuffer.appendChunk(chunk.toString(TEXT_ENCODING));
      for (const reply of replies) this.events.emit('reply', reply);
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      if (this.socket !== socket) return;
      this.socket = null;
      this.events.emit('disconnect');
    });
    try {
      await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
      this.socket = socket;
    } catch (cause) {
      socket.destroy();
      const { host, port } = this.address;
      throw new LinkError(
        'connectionFailed',
        `Cannot connect to ${host}:${port}: ${String(cause)}`,
        { cause },
      );
    }
  }

  send(command: string): Promise<void> {
    return this.writeText(command + COMMAND_TERMINATOR);
  }

  sendInterrupt(): Promise<void> {
    return this.writeText(INTERRUPT_TEXT);
  }

  disconnect(): Promise<void> {
    this.socket?.destroy();
    this.socket = null;
    return Promise.resolve();
  }

  addReplyListener(listener: (reply: string) => void): () => void {
    this.events.on('reply', listener);
    return () => this.events.off('reply', listener);
  }

  addDisconnectListener(listener: () => void): () => void {
    this.events.on('disconnect', listener);
    return () => this.events.off('disconnect', listener);
  }

  private writeText(text: string): Promise<void> {
    if (!this.socket) {
      return Promise.reject(new LinkError('connectionLost', 'The socket is closed'));
    }
    this.socket.write(text, TEXT_ENCODING);
    return Promise.resolve();
  }
}
