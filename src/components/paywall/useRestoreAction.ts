import { formatRequestError } from '@/components/account/formatRequestError';
import { openSignIn } from '@/components/account/openSignIn';
import { useRestorePurchases } from '@/lib/hooks/account/useBilling';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useAccount } from '@/lib/hooks/account/useSession';
import { showToast } from '@/lib/toast';

/** Reports the outcome in a toast. Without an account it opens the sign-in, which restores Pro. */
export function useRestoreAction(): { isRestoring: boolean; restorePurchases: () => void } {
  const { formatMessage } = useLocalizer();
  const account = useAccount();
  const restore = useRestorePurchases();

  function restorePurchases(): void {
    restore.mutate(undefined, {
      onSuccess({ pro }) {
        if (pro) showToast(formatMessage('paywall.restore.restored'), 'success');
        else showToast(formatMessage('paywall.restore.nothingFound'));
      },
      onError: (error) => showToast(formatRequestError(error, formatMessage), 'error'),
    });
  }

  return {
    isRestoring: restore.isPending,
    restorePurchases: account ? restorePurchases : openSignIn,
  };
}
