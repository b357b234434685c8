import { createTouchTracker } from '../../../src/components/play/touchTracker';
import {
  PADS,
  SIDEWAYS_KEYS,
  STACKED_KEYS,
} from '../../../src/components/play/zones';

/** A stacked white key is then 50 by 200 dp. */
const SIZE = { width: 350, height: 400 };

function oneFinger(zones = STACKED_KEYS) {
  const events = [];
  const velocities = [];
  const tracker = createTouchTracker(zones, {
    press(_, place, velocity) {
      events.push(place);
      velocities.push(velocity);
    },
    release: () => events.push('release'),
  });
  return {
    events,
    velocities,
    land: (x, y) => tracker.land({ id: 0, x, y }, SIZE),
    move: (x, y) => tracker.move({ id: 0, x, y }, SIZE),
  };
}

describe('a finger', () => {
  it.each([
    ['C4 at the bottom left', STACKED_KEYS, 0, 400, 60],
    ['B5 at the top right', STACKED_KEYS, 350, 0, 83],
    ['a black key over a white one', STACKED_KEYS, 45, 250, 61],
    ['a white key between two black ones', STACKED_KEYS, 75, 250, 62],
    ['the top C of the sideways keyboard', SIDEWAYS_KEYS, 345, 10, 84],
    ['pad 1 at the top left', PADS, 5, 5, 1],
    ['pad 8 at the end of the second row', PADS, 345, 150, 8],
  ])('finds %s', (_, zones, x, y, place) => {
    const { land, events } = oneFinger(zones);

    land(x, y);

    expect(events).toEqual([place]);
  });

  it('plays louder nearer the player’s edge of a key', () => {
    const { land, velocities } = oneFinger();

    [200, 300, 400].forEach(y => land(10, y));

    expect(velocities).toEqual([40, 84, 127]);
  });

  it('strikes no new note by wobbling on the edge of a key', () => {
    const { land, move, events } = oneFinger();
    land(49, 380);

    [52, 48, 53].forEach(x => move(x, 380));

    expect(events).toEqual([60]);
  });

  it('plays each key once as it slides', () => {
    const { land, move, events } = oneFinger();
    land(10, 380);

    [30, 60, 90, 110, 140].forEach(x => move(x, 380));

    expect(events).toEqual([60, 62, 64]);
  });

  it('lets go as it leaves the surface, and plays again on its return', () => {
    const { land, move, events } = oneFinger();
    land(10, 380);

    [430, 450, 380].forEach(y => move(10, y));

    expect(events).toEqual([60, 'release', 60]);
  });
});
