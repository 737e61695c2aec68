export interface BluetoothDevice {
  /** A MAC address on Android and a system-assigned UUID on iOS. */
  address: string;
  name: string;
  rssi: number | null;
}

export interface ChannelListener {
  /** `chunk` has one character per received byte. */
  onChunk: (chunk: string) => void;
  onDisconnect: () => void;
}

/** An open byte stream to one device. */
export interface SerialChannel {
  writeText(text: string): Promise<void>;
  /** Removes the native subscriptions and disconnects. Never rejects. */
  close(): Promise<void>;
}

/** The part of the transport that differs between BLE and Bluetooth Classic. */
export interface BluetoothBackend {
  /** Reports devices until there are no more or `signal` aborts. */
  scanDevices(onDeviceFound: (device: BluetoothDevice) => void, signal: AbortSignal): Promise<void>;
  /** Rejects when `signal` aborts first. A rejection leaves no native connection open. */
  openChannel(
    address: string,
    listener: ChannelListener,
    signal: AbortSignal,
  ): Promise<SerialChannel>;
}

export interface NativeSubscription {
  remove(): void;
}

export const CONNECT_TIMEOUT_MS = 15_000;

/** Native write promises can stay pending forever. */
export const WRITE_TIMEOUT_MS = 2_000;
