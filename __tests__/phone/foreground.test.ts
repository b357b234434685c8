import { watchForeground } from '../../src/phone/foreground';
import { nativeEvent } from '../../test/nativeEvent';

function changesThrough(...steps) {
  const statuses = nativeEvent();
  const addEventListener = (_, listener) => statuses.subscribe(listener);
  const onForeground = watchForeground({ addEventListener });
  const changes = [];
  onForeground(inForeground => changes.push(inForeground));
  steps.forEach(statuses.emit);
  return changes;
}

it('reports leaving the app and coming back, once each', () => {
  const steps = ['inactive', 'background', 'inactive', 'active'];

  expect(changesThrough(...steps)).toEqual([false, true]);
});

it("keeps playing under an iPhone's Control Centre", () => {
  expect(changesThrough('inactive', 'active')).toEqual([]);
});
