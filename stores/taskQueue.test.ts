import { coalesceCalls, createTaskQueue } from './taskQueue';

it('runs a task after an earlier one has failed', async () => {
  const queue = createTaskQueue();
  void queue.enqueue(() => Promise.reject(new Error('Simulated failure')));

  await expect(queue.enqueue(async () => 'done')).resolves.toBe('done');
});

it('adds one run for all the calls made during a run', async () => {
  const laterRuns: Promise<void>[] = [];
  const task = jest.fn().mockImplementationOnce(async () => {
    laterRuns.push(runTask(), runTask(), runTask());
  });
  const runTask = coalesceCalls(task);

  await runTask();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});
