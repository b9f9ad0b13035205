// Everything that screens use of the layers beneath them.
export { LIVE_CAPTURE_OFFLINE_MESSAGE } from '../capture/ticket-pool.js';
export {
    isReopenedByUpgrade,
    useBillingActions,
    usePlans,
    useReopeningRecords,
    useStoreSubscription,
} from './hooks/billing-hooks.js';
export {
    useDraft,
    useDraftActions,
    useDraftItem,
    useHasQueuedUploads,
    usePublishReadiness,
    useUnsavedNote,
    useUploadProgress,
    useWaitingUploadCount,
} from './hooks/draft-hooks.js';
export { useReceipts, useRecord, useRecordActions, useRecordCheck } from './hooks/record-hooks.js';
export { useAuthActions, useIsOnline, usePlatform, useSession } from './hooks/session-hooks.js';
export { useCaptureTicket } from './hooks/use-capture-ticket.js';
export { useRecords } from './hooks/use-records.js';
export { ServicesProvider } from './ServicesProvider.jsx';
