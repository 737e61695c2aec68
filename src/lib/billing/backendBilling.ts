import type { ApiClient } from '../api/apiClient';
import { wasMakerAdapterSeen } from '../db/adapters';
import type { SqlExecutor } from '../db/sqlExecutor';
import type { NetworkStatus } from '../device/networkStatus';
import { PurchaseError, type BillingService, type Entitlement } from './billingService';
import { isTrialOffered } from './trial';

export interface BillingDependencies {
  apiClient: ApiClient;
  database: SqlExecutor;
  networkStatus: NetworkStatus;
}

/** Reads the plans and the entitlement from the backend. Without a store, it refuses purchases. */
export function createBackendBilling(dependencies: BillingDependencies): BillingService {
  const { apiClient, database, networkStatus } = dependencies;
  const getEntitlement = async (): Promise<Entitlement> =>
    (await apiClient.getAccount()).entitlement;

  return {
    async getPlans() {
      const plans = await apiClient.getPlans();
      const makerAdapterSeen = await wasMakerAdapterSeen(database);
      return plans.map((plan) => ({
        ...plan,
        hasTrial: isTrialOffered(plan.code, { makerAdapterSeen, hasUsedTrial: false }),
      }));
    },
    purchase: () =>
      Promise.reject(new PurchaseError(networkStatus.isOnline() ? 'refused' : 'offline')),
    restore: getEntitlement,
    getEntitlement,
  };
}
