import { isDisconnected } from '@/domain/scenario/trackedRun';
import { rejectWith } from '@/test/support/fakeRunApi';
import {
  advanceTime,
  launchRunDevice,
  respondWithRun,
  respondWithSuccess,
  RUN_DRAFT,
} from '@/test/support/runDevice';

let device: ReturnType<typeof launchRunDevice>;

async function startAndCancel() {
  const runId = await device.start();
  device.cancelRun(runId);
  await advanceTime();
  return runId;
}

beforeEach(() => {
  jest.useFakeTimers();
  device = launchRunDevice();
});

afterEach(() => jest.useRealTimers());

it('never sends a run that is cancelled during the flush', async () => {
  device.cancelRun(device.startRun(RUN_DRAFT));
  await advanceTime();
  expect(device.getRuns()).toMatchObject([{ status: 'cancelled' }]);
  expect(device.api.runScenario).not.toHaveBeenCalled();
});

it('ends as cancelled when the cancellation arrives before the run', async () => {
  await startAndCancel();
  expect(device.getRuns()).toMatchObject([{ status: 'cancelled' }]);
});

it('keeps the result when it wins the race', async () => {
  device.api.cancelRun.mockImplementation(respondWithSuccess);
  const runId = await startAndCancel();
  expect(device.getRuns()).toMatchObject([{ status: 'succeeded' }]);
  expect(device.cacheResult).toHaveBeenCalledWith(expect.objectContaining({ runId }));
});

it('ignores a progress response that arrives after the cancellation', async () => {
  device.api.getRun.mockImplementation(
    (input) => new Promise((resolve) => setTimeout(resolve, 500, respondWithRun()(input))),
  );
  const runId = await device.start();
  await advanceTime(1_000);
  device.cancelRun(runId);
  await advanceTime(500);
  expect(device.getRuns()).toMatchObject([{ status: 'cancelled' }]);
});

it('leaves the outcome open when the cancellation cannot be delivered', async () => {
  device.api.cancelRun.mockImplementation(rejectWith('network'));
  await startAndCancel();
  expect(device.getRuns().map(isDisconnected)).toEqual([true]);
});

it('repeats an undelivered cancellation', async () => {
  device.api.cancelRun.mockImplementationOnce(rejectWith('network'));
  await startAndCancel();
  await advanceTime(2_000);
  expect(device.getRuns()).toMatchObject([{ status: 'cancelled' }]);
});

it('delivers a pending cancellation after a restart', async () => {
  device.api.cancelRun.mockImplementation(rejectWith('network'));
  const runId = await startAndCancel();
  device = device.restart();
  await advanceTime();
  expect(device.api.cancelRun).toHaveBeenCalledWith({ runId });
});
