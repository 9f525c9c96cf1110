import { createStore } from 'zustand';
import type { Account } from '@/domain/account/account';
import type { CallableOutput } from '@/domain/api/contracts';
import type { ErrorCode } from '@/domain/errors';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import { getMutationId, MAX_BATCH_SIZE, mutationSchema } from '@/domain/sync/mutation';
import { prepareEdit } from '@/domain/sync/prepareEdit';
import { collectRejectedEdits, isRejected, type QueueEntry } from '@/domain/sync/queue';
import {
  applyPendingEdits,
  applyPull,
  EMPTY_SNAPSHOT,
  selectNewerAccount,
} from '@/domain/sync/snapshot';
import { createSyncScheduler } from '../syncScheduler';
import { createTaskQueue } from '../taskQueue';
import { assertSessionIsActive, type UserScope } from '../userScope';
import { loadQueue, removeQueueEntries, saveQueueEntry } from './queueStorage';
import { loadSnapshot, saveSnapshot } from './snapshotStorage';
import { INITIAL_SYNC_DATA, type SyncState, type SyncStore } from './syncState';

/** After this many failures the first edit is sent alone, to find an edit that always fails. */
const MAX_BATCH_FAILURE_COUNT = 3;

interface SyncStoreOptions {
  onAccountDeleted(): void;
  getDeviceTimeMs(): number;
}

/** Creates the store of one user's portfolios and account, loads its cache and starts syncing. */
export function createSyncStore(
  scope: UserScope,
  { onAccountDeleted, getDeviceTimeMs }: SyncStoreOptions,
): SyncStore {
  const { services, userId, api, storage, signal, reportError } = scope;
  const deviceId = services.createId();
  /** Every change of the snapshot or the queue runs here, together with its storage writes. */
  const updateQueue = createTaskQueue();
  const scheduler = createSyncScheduler(scope, runSync, handleSyncFailure);
  let snapshot = EMPTY_SNAPSHOT;
  let storedPortfolios: readonly Portfolio[] = [];
  /** Entries that the server has merged, and that stay stored until the snapshot is. */
  let acknowledgedIds: string[] = [];
  let lastSequenceNumber = 0;
  /** Consecutive calls that carried edits and failed while the device was online. */
  let failedSendCount = 0;
  let isHydrated = false;

  const store = createStore<SyncState>(() => ({
    ...INITIAL_SYNC_DATA,
    submitEdit,
    synchronise: scheduler.synchronise,
    discardPendingEdits,
    dismissRejectedEdit,
    dismissUnreadableEdits,
    applyAccount,
    getServerTime,
  }));

  function getServerTime(): Date {
    return new Date(getDeviceTimeMs() + snapshot.serverOffsetMs);
  }

  function calculateQueueState(pendingEntries: QueueEntry[]): Partial<SyncState> {
    const portfolios = applyPendingEdits(snapshot.portfolios, pendingEntries);
    return { portfolios, pendingEntries, isQueueBlocked: false };
  }

  async function hydrateStore(): Promise<void> {
    const [storedSnapshot, queue] = await Promise.all([loadSnapshot(storage), loadQueue(storage)]);
    snapshot = storedSnapshot;
    storedPortfolios = snapshot.portfolios;
    lastSequenceNumber = queue.entries.at(-1)?.sequenceNumber ?? 0;
    isHydrated = true;
    store.setState({
      ...calculateQueueState(queue.entries.filter((entry) => !isRejected(entry))),
      account: snapshot.account,
      rejectedEdits: queue.entries.filter(isRejected),
      unreadableIds: queue.unreadableIds,
    });
    if (queue.unreadableIds.length > 0) {
      const message = `${queue.unreadableIds.length} stored queue entries are unreadable`;
      reportError(new Error(message));
    }
  }

  /** Runs `update` exclusively, once the stored state is loaded, unless the session has ended. */
  function runUpdate<T>(update: () => Promise<T> | T): Promise<T> {
    return updateQueue.enqueue(async () => {
      if (!isHydrated) await hydrateStore();
      assertSessionIsActive(signal);
      return update();
    });
  }

  async function persistSnapshot(): Promise<void> {
    await saveSnapshot(storage, snapshot, storedPortfolios);
    storedPortfolios = snapshot.portfolios;
    await removeQueueEntries(storage, acknowledgedIds);
    acknowledgedIds = [];
  }

  async function enqueueEdit(edit: PortfolioEdit): Promise<void> {
    const preparedEdit = prepareEdit(edit, store.getState(), getServerTime());
    if (!preparedEdit) return;

    lastSequenceNumber += 1;
    const key = { deviceId, sequenceNumber: lastSequenceNumber };
    const id = getMutationId(key);
    const entry: QueueEntry = { schemaVersion: 1, id, ...key, ...preparedEdit, errorCode: null };
    await saveQueueEntry(storage, entry);
    store.setState(({ portfolios, pendingEntries }) => ({
      portfolios: applyPendingEdits(portfolios, [entry]),
      pendingEntries: [...pendingEntries, entry],
    }));
  }

  async function submitEdit(edit: PortfolioEdit): Promise<void> {
    await runUpdate(() => enqueueEdit(edit));
    void scheduler.synchroniseInBackground();
  }

  async function applyResponse(
    batch: readonly QueueEntry[],
    response: CallableOutput<'sync'>,
  ): Promise<void> {
    const state = store.getState();
    const rejectedEdits = collectRejectedEdits(batch, response.rejections, state.rejectedEdits);
    const rejectedIds = rejectedEdits.map(({ id }) => id);
    snapshot = applyPull(snapshot, response, getDeviceTimeMs());
    acknowledgedIds.push(...batch.map(({ id }) => id).filter((id) => !rejectedIds.includes(id)));
    const unsentEntries = state.pendingEntries.filter((entry) => !batch.includes(entry));
    // The edit that caused the failures may be among the unsent ones.
    failedSendCount = Math.min(
      failedSendCount,
      unsentEntries.length > 0 ? MAX_BATCH_FAILURE_COUNT : 0,
    );
    store.setState({
      ...calculateQueueState(unsentEntries),
      account: snapshot.account,
      rejectedEdits: [...state.rejectedEdits, ...rejectedEdits],
      syncErrorCode: null,
    });

    // A rejection that cannot be stored stays stored as pending, and the server repeats it.
    for (const entry of rejectedEdits) await saveQueueEntry(storage, entry).catch(reportError);
    // A snapshot that cannot be stored costs only a resend and a refetch.
    await persistSnapshot().catch(reportError);
  }

  async function sendBatch(batch: readonly QueueEntry[]): Promise<CallableOutput<'sync'>> {
    const mutations = batch.map((entry) => mutationSchema.parse(entry));
    try {
      return await api.call('sync', { userId, cursor: snapshot.cursor, mutations });
    } catch (error) {
      const isStillPending = store.getState().pendingEntries.some((entry) => entry === batch[0]);
      if (isStillPending && services.connectivity.isOnline() && !signal.aborted) {
        failedSendCount += 1;
        store.setState({
          isQueueBlocked: failedSendCount > MAX_BATCH_FAILURE_COUNT && batch.length === 1,
        });
      }
      throw error;
    }
  }

  /** Doubles the batch after each success, which isolates a failing edit in few attempts. */
  async function sendQueue(batchSize: number): Promise<void> {
    const pendingEntries = await runUpdate(() => store.getState().pendingEntries);
    const batch = pendingEntries.slice(0, batchSize);
    const response = await sendBatch(batch);
    await runUpdate(() => applyResponse(batch, response));
    if (pendingEntries.length > batch.length)
      await sendQueue(Math.min(2 * batchSize, MAX_BATCH_SIZE));
  }

  function runSync(): Promise<void> {
    return sendQueue(failedSendCount < MAX_BATCH_FAILURE_COUNT ? MAX_BATCH_SIZE : 1);
  }

  function handleSyncFailure(syncErrorCode: ErrorCode): void {
    store.setState({ syncErrorCode });
    if (syncErrorCode === 'account_deleted') onAccountDeleted();
  }

  function applyAccount(account: Account): void {
    runUpdate(() => {
      snapshot = { ...snapshot, account: selectNewerAccount(snapshot.account, account) };
      store.setState({ account: snapshot.account });
      return persistSnapshot();
    }).catch(reportError);
  }

  function discardPendingEdits(ids: readonly string[]): void {
    runUpdate(async () => {
      const { pendingEntries } = store.getState();
      await removeQueueEntries(storage, ids);
      failedSendCount = 0;
      store.setState(calculateQueueState(pendingEntries.filter(({ id }) => !ids.includes(id))));
    }).then(scheduler.synchroniseInBackground, reportError);
  }

  function dismissRejectedEdit(id: string): void {
    runUpdate(() => {
      const rejectedEdits = store.getState().rejectedEdits.filter((entry) => entry.id !== id);
      store.setState({ rejectedEdits });
      return removeQueueEntries(storage, [id]);
    }).catch(reportError);
  }

  function dismissUnreadableEdits(): void {
    runUpdate(() => {
      const { unreadableIds } = store.getState();
      store.setState({ unreadableIds: [] });
      return removeQueueEntries(storage, unreadableIds);
    }).catch(reportError);
  }

  void scheduler.synchroniseInBackground();
  return store;
}
