import { createForeground } from '../../src/phone/foreground';
import { nativeEvent } from '../../test/nativeEvent';

function watchedApp(platform) {
  const statuses = nativeEvent();
  const addEventListener = (_, listener) => statuses.subscribe(listener);
  const foreground = createForeground({ addEventListener }, platform);
  const changes = [];
  foreground.onChange(inForeground => changes.push(inForeground));
  const become = (...steps) => steps.forEach(statuses.emit);
  return { foreground, changes, become };
}

it('reports leaving the app and coming back, once each', () => {
  const { changes, become } = watchedApp('ios');

  become('inactive', 'background', 'inactive', 'active');

  expect(changes).toEqual([false, true]);
});

it("keeps playing under an iPhone's Control Centre", () => {
  const { changes, become } = watchedApp('ios');

  become('inactive', 'active');

  expect(changes).toEqual([]);
});

it("does not take Android's permission prompt for leaving the app", async () => {
  const { foreground, changes, become } = watchedApp('android');

  await foreground.duringPrompt(async () => become('background', 'active'));

  expect(changes).toEqual([]);
});

it('notices an iPhone being locked during a prompt', async () => {
  const { foreground, changes, become } = watchedApp('ios');

  await foreground.duringPrompt(async () => become('inactive', 'background'));

  expect(changes).toEqual([false]);
});

it('notices leaving again after a prompt that failed', async () => {
  const { foreground, changes, become } = watchedApp('android');
  const failing = () => Promise.reject(new Error('No activity'));
  await foreground.duringPrompt(failing).catch(() => {});

  become('background');

  expect(changes).toEqual([false]);
});
