import type { AdapterTransport } from './adapter/adapterTransport';
import type { ApiClient } from './api/apiClient';
import type { BillingService } from './billing/billingService';
import type { ProcedureBinding } from './catalog/procedures/procedureBinding';
import type { BluetoothPermissions } from './device/bluetoothPermissions';
import type { FileService } from './device/fileService';
import type { MailService } from './device/mailService';
import type { NetworkStatus } from './device/networkStatus';
import type { TokenStore } from './device/tokenStore';
import type { OperationContext } from './operations/operationContext';

export interface AppInfo {
  version: string;
  buildNumber: string;
  /** Operating system and its version, for support messages. */
  systemName: string;
}

/** Everything that differs between the production entry, the dev entry and tests. */
export interface Services extends OperationContext {
  transport: AdapterTransport;
  permissions: BluetoothPermissions;
  tokenStore: TokenStore;
  apiClient: ApiClient;
  billing: BillingService;
  supportAddress: string;
  mail: MailService;
  files: FileService;
  networkStatus: NetworkStatus;
  appInfo: AppInfo;
  procedureBindings: readonly ProcedureBinding[];
}
