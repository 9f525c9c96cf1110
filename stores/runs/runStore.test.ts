import type { RejectedEdit } from '@/domain/sync/queue';
import { isDisconnected } from '@/domain/scenario/trackedRun';
import { buildRenameEdit } from '@/test/editBuilders';
import { neverRespond, rejectWith } from '@/test/support/fakeRunApi';
import {
  advanceTime,
  launchRunDevice,
  respondWithRun,
  respondWithSuccess,
  RUN_DRAFT,
} from '@/test/support/runDevice';

let device: ReturnType<typeof launchRunDevice>;

function rejectEdit(portfolioId: string) {
  const rejectedEdit = { id: 'device/1', edit: buildRenameEdit(portfolioId, 'Renamed') };
  device.sync.rejectedEdits = [rejectedEdit as RejectedEdit];
}

async function startDisconnectedRun() {
  device.api.runScenario.mockImplementationOnce(rejectWith('network'));
  device.api.getRun.mockImplementationOnce(rejectWith('network'));
  return device.start();
}

beforeEach(() => {
  jest.useFakeTimers();
  device = launchRunDevice();
});

afterEach(() => jest.useRealTimers());

describe('starting', () => {
  it('sends nothing until the queued edits are flushed', async () => {
    device.sync.synchronise.mockImplementation(neverRespond);
    await device.start();
    expect(device.api.runScenario).not.toHaveBeenCalled();
  });

  it('fails without sending when the flush fails', async () => {
    device.sync.synchronise.mockImplementation(rejectWith('network'));
    await device.start();
    expect(device.getRuns()).toMatchObject([{ status: 'failed', errorCode: 'network' }]);
    expect(device.api.runScenario).not.toHaveBeenCalled();
  });

  it('stops when the flush rejects an edit of the portfolio', async () => {
    device.sync.synchronise.mockImplementation(async () => rejectEdit(RUN_DRAFT.portfolioId));
    await device.start();
    expect(device.getRuns()).toMatchObject([{ status: 'failed', errorCode: 'edit_rejected' }]);
    expect(device.api.runScenario).not.toHaveBeenCalled();
  });

  it('ignores a rejected edit of another portfolio', async () => {
    device.sync.synchronise.mockImplementation(async () => rejectEdit('another-portfolio'));
    const runId = await device.start();
    expect(device.listSentRunIds()).toEqual([runId]);
  });

  it('ignores an edit that was rejected before the run began', async () => {
    rejectEdit(RUN_DRAFT.portfolioId);
    const runId = await device.start();
    expect(device.listSentRunIds()).toEqual([runId]);
  });

  it('sends the runId only after it is stored', async () => {
    device.storage.setItem = neverRespond;
    await device.start();
    expect(device.api.runScenario).not.toHaveBeenCalled();
  });

  it('sends one run for a double tap', async () => {
    device.startRun(RUN_DRAFT);
    const runId = await device.start();
    expect(device.listSentRunIds()).toEqual([runId]);
  });
});

describe('progress', () => {
  it('follows the polled count', async () => {
    device.api.getRun.mockImplementation(respondWithRun({ holdingCount: 6, projectedCount: 4 }));
    await device.start();
    await advanceTime(1_000);
    expect(device.getRuns()).toMatchObject([{ status: 'running', projectedCount: 4 }]);
  });

  it('stays connected while the request has yet to be admitted', async () => {
    await device.start();
    await advanceTime(10_000);
    expect(device.getRuns().map(isDisconnected)).toEqual([false]);
  });

  it('caches the result of a succeeded run', async () => {
    device.api.runScenario.mockImplementation(respondWithSuccess);
    const runId = await device.start();
    expect(device.cacheResult).toHaveBeenCalledWith(expect.objectContaining({ runId }));
  });

  it('calls onRunFinished once for a succeeded run', async () => {
    device.api.runScenario.mockImplementation(respondWithSuccess);
    await device.start();
    expect(device.onRunFinished).toHaveBeenCalledTimes(1);
  });

  it('takes a timeout from polling when the function has crashed', async () => {
    device.api.getRun.mockImplementation(
      respondWithRun({ status: 'failed', errorCode: 'timeout' }),
    );
    await device.start();
    await advanceTime(1_000);
    expect(device.getRuns()).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  });

  it('fails a run of which the server has no record after 90 s', async () => {
    await device.start();
    await advanceTime(90_000);
    expect(device.getRuns()).toMatchObject([{ status: 'failed', errorCode: 'network' }]);
  });

  it('stops polling when the session ends', async () => {
    await device.start();
    device.endSession();
    await advanceTime(5_000);
    expect(device.api.getRun).not.toHaveBeenCalled();
  });
});

describe('a lost connection', () => {
  it('leaves the outcome open', async () => {
    await startDisconnectedRun();
    expect(device.getRuns().map(isDisconnected)).toEqual([true]);
  });

  it('recovers the result on reconnecting', async () => {
    await startDisconnectedRun();
    device.api.getRun.mockImplementation(respondWithSuccess);
    device.setOnline(false);
    device.setOnline(true);
    await advanceTime();
    expect(device.getRuns()).toMatchObject([{ status: 'succeeded' }]);
  });

  it('resumes the run when the same scenario is started again', async () => {
    const runId = await startDisconnectedRun();
    await device.start();
    expect(device.listSentRunIds()).toEqual([runId, runId]);
  });
});

describe('retrying', () => {
  it('sends the same runId after a lost request', async () => {
    const runId = await startDisconnectedRun();
    device.retryRun(runId);
    await advanceTime();
    expect(device.listSentRunIds()).toEqual([runId, runId]);
  });

  it('takes the existing result after a lost response', async () => {
    const runId = await startDisconnectedRun();
    device.api.getRun.mockImplementation(respondWithSuccess);
    device.retryRun(runId);
    await advanceTime();
    expect(device.getRuns()).toMatchObject([{ id: runId, status: 'succeeded' }]);
    expect(device.listSentRunIds()).toEqual([runId]);
  });

  it('sends the same runId when the run was not admitted', async () => {
    device.api.runScenario.mockImplementationOnce(rejectWith('rate_limited'));
    const runId = await device.start();
    device.retryRun(runId);
    await advanceTime();
    expect(device.listSentRunIds()).toEqual([runId, runId]);
  });

  it('sends a new runId after the server has confirmed a failure', async () => {
    device.api.runScenario.mockImplementationOnce(
      respondWithRun({ status: 'failed', errorCode: 'invalid_output' }),
    );
    const runId = await device.start();
    const nextRunId = device.retryRun(runId);
    await advanceTime();
    expect(nextRunId).not.toBe(runId);
    expect(device.listSentRunIds()).toEqual([runId, nextRunId]);
  });
});

describe('after a restart', () => {
  it('recovers a run that finished while the app was closed', async () => {
    const id = await device.start();
    device = device.restart();
    device.api.getRun.mockImplementation(respondWithSuccess);
    await advanceTime();
    expect(device.getRuns()).toMatchObject([{ id, status: 'succeeded', isAcknowledged: false }]);
  });

  it('does not restore a run whose outcome the user has seen', async () => {
    device.api.runScenario.mockImplementation(respondWithSuccess);
    device.acknowledgeRun(await device.start());
    await advanceTime();
    device = device.restart();
    await advanceTime();
    expect(device.getRuns()).toEqual([]);
  });
});
