export type TransportKind = 'ble' | 'classic';

export interface DiscoveredAdapter {
  /** Stable across app launches, so `connect` accepts it without a preceding scan. */
  id: string;
  name: string;
  transport: TransportKind;
  /** Signal strength in dBm, or null for a paired device that was not measured. */
  rssi: number | null;
}

/** A text link to one ELM327 adapter. Every failure is a `LinkError`. */
export interface AdapterTransport {
  /** Reports nearby adapters, possibly repeatedly, and resolves once `signal` aborts. */
  scan(onAdapterFound: (adapter: DiscoveredAdapter) => void, signal: AbortSignal): Promise<void>;
  connect(adapterId: string): Promise<void>;
  /** Writes `command` and a carriage return. Resolves when written, not when answered. */
  send(command: string): Promise<void>;
  /** Writes spaces without a carriage return: a busy adapter stops, an idle one ignores them. */
  sendInterrupt(): Promise<void>;
  /** Closes the link or cancels a pending `connect`. Does nothing when there is neither. */
  disconnect(): Promise<void>;
  /**
   * Calls `listener` with each reply: all text up to, and without, a `>` prompt, one character per
   * byte. Replies can be late or unsolicited, so the driver matches them to commands.
   * Returns a function that removes the listener.
   */
  addReplyListener(listener: (reply: string) => void): () => void;
  /** Calls `listener` when the link drops, but not after `disconnect`. */
  addDisconnectListener(listener: () => void): () => void;
}
