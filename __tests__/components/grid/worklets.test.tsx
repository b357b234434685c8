/**
 * On a phone, worklets run in a runtime of their own. A plain function, or one
 * defined further down its file, crashes there while the preview works on.
 */
import * as reanimated from 'react-native-reanimated';
import { isWorkletFunction } from 'react-native-worklets';
import * as camera from '../../../src/components/grid/roll/camera';
import * as dragging from '../../../src/components/grid/roll/dragging';
import * as drawing from '../../../src/components/grid/roll/drawRoll';
import * as framing from '../../../src/components/grid/roll/framing';
import * as touches from '../../../src/components/grid/roll/touches';
import * as viewport from '../../../src/components/grid/roll/viewport';

const runOnUiThread = Object.entries({
  ...camera,
  ...dragging,
  ...drawing,
  ...framing,
  ...touches,
  ...viewport,
}).filter(
  ([name, value]) => typeof value === 'function' && !name.startsWith('use'),
);

function unreachableFrom(value): string[] {
  if (value === undefined) return ['a value used before its definition'];
  if (typeof value !== 'function') return [];
  if (Object.values(reanimated).includes(value)) return [];
  if (!isWorkletFunction(value)) return [value.name];
  return Object.values(value.__closure ?? []).flatMap(unreachableFrom);
}

it.each(runOnUiThread)(
  '%s uses only what the UI thread can reach',
  (_, worklet) => {
    expect(unreachableFrom(worklet)).toEqual([]);
  },
);
