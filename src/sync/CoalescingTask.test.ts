import { CoalescingTask } from './CoalescingTask';

it('answers all requests during a run with one further run, after it', async () => {
  const events = [];
  const task = new CoalescingTask(async () => {
    events.push('start');
    await new Promise(setImmediate);
    events.push('end');
  });

  await Promise.all([task.run(), task.run(), task.run()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
