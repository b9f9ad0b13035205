import { AppError } from '../app-error.js';

const PENDING_PROOF_ROW = 'pending-purchase';

const STORE_FAILURE = { code: 'purchase-failed', message: 'The store could not complete this. Try again.' };
const PURCHASE_UNCONFIRMED = {
    code: 'purchase-unconfirmed',
    message: 'The store has your purchase, but the server could not confirm it yet. Use Restore purchases in a moment.',
};

/** Returns the subscription actions. The tier changes only through `setUser`, with the user that the server returns. */
export function createPurchases({ api, billing, storage, device, setUser }) {
    async function callStore(call) {
        try {
            return await call();
        } catch (error) {
            device.crashReports.reportError(error);
            throw new AppError(STORE_FAILURE, { cause: error });
        }
    }

    /** The user has paid, so `proof` is kept until the server has accepted or refused it. */
    async function submitProof(proof) {
        // A full disk must not stop the proof from reaching the server.
        await storage.writeRows([[PENDING_PROOF_ROW, proof]]).catch(() => {});
        try {
            setUser((await api.submitPurchase(proof)).user);
        } catch (error) {
            if (!error.isRefusal) {
                throw new AppError(PURCHASE_UNCONFIRMED, { cause: error });
            }
            await storage.removeRows([PENDING_PROOF_ROW]);
            throw error;
        }
        await storage.removeRows([PENDING_PROOF_ROW]);
    }

    return {
        getPlans: () => callStore(() => billing.getPlans()),

        async purchasePlan(planId) {
            const { status, proof } = await callStore(() => billing.purchase(planId));
            if (status === 'purchased') {
                await submitProof(proof);
            }
            return status;
        },

        async restorePurchases() {
            const purchase = await callStore(() => billing.restore());
            if (!purchase) {
                return 'nothing-to-restore';
            }
            await submitProof(purchase.proof);
            return 'restored';
        },

        async submitPendingProof() {
            const proof = await storage.readRow(PENDING_PROOF_ROW);
            if (proof !== null) {
                await submitProof(proof);
            }
        },
    };
}
