import { fireEvent, screen } from '@testing-library/react-native';
import type { Idea } from '../src/ideas/idea';
import { fromRecord } from '../src/ideas/record';
import { storedEntitlement } from '../src/pro/entitlement';
import { rowsOf } from './edits';
import { renderApp, tap } from './renderApp';
import { settle, watchDrawing } from './roll';
import { fakeStorage } from './storage.fake';
import { storedRecords } from './storedRecords';

export const ROLL_SIZE = { width: 360, height: 400 };

export const theRoll = () =>
  screen.getByLabelText(/^(Idea grid|Cuadrícula de la idea)/);

/** Launches the app with this sketch, and opens it on a 360 dp screen. */
export async function openGrid(sketch: Idea, { pro = false, ...given } = {}) {
  const storage = fakeStorage(storedRecords([sketch]));
  // Gaining Pro at launch would file the sketch, so a Pro user has it already.
  if (pro) await storedEntitlement(storage).write(true, 'token');
  const services = await renderApp({ storage, pro, ...given });
  watchDrawing();
  await tap(/^(Current sketch|Boceto actual)/);
  await fireEvent(theRoll(), 'layout', { nativeEvent: { layout: ROLL_SIZE } });
  await settle();

  const saved = () => fromRecord(storage.items.get(`idea:${sketch.id}`));
  return {
    ...services,
    saved,
    savedRows: () => rowsOf(saved()),
    heard: () => services.player.tones.map(tone => tone.pitch),
  };
}
