import { buildSucceededRun, buildUnfinishedRun } from '@/test/builders';
import {
  applyRejection,
  applyServerState,
  createRecordedRun,
  createUnsentRun,
  mergeTrackedRuns,
} from './trackedRun';

const succeededRun = buildSucceededRun();
const runningRun = buildUnfinishedRun({ id: succeededRun.id });
const unsentRun = createUnsentRun('unsent', runningRun, new Date('2027-02-01'));

describe('applyServerState', () => {
  it('never lowers the progress', () => {
    const run = createRecordedRun({ ...runningRun, projectedCount: 1 });
    expect(applyServerState(run, runningRun).projectedCount).toBe(1);
  });

  it('replaces an assumed failure with a success, to be announced', () => {
    const failedRun = { ...applyRejection(unsentRun, 'network'), isAcknowledged: true };
    expect(applyServerState(failedRun, succeededRun)).toMatchObject({
      status: 'succeeded',
      isAcknowledged: false,
    });
  });
});

describe('mergeTrackedRuns', () => {
  it('puts a new run first', () => {
    expect(mergeTrackedRuns([succeededRun], [unsentRun])).toEqual([unsentRun, succeededRun]);
  });

  it('omits a run that was never admitted', () => {
    expect(mergeTrackedRuns([], [applyRejection(unsentRun, 'rate_limited')])).toEqual([]);
  });

  it.each([
    ['history', succeededRun, runningRun],
    ['device', runningRun, succeededRun],
  ])('shows the outcome that only the %s knows', (_source, listedRun, trackedRun) => {
    const runs = mergeTrackedRuns([listedRun], [createRecordedRun(trackedRun)]);
    expect(runs).toMatchObject([{ status: 'succeeded' }]);
  });
});
