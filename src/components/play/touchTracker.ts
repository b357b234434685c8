import { MAX_VELOCITY } from '../../music/pitches';
import type { Size } from '../useLayoutSize';
import { zoneAt, type Zone } from './zones';

/** The far edge of a key is soft, yet still easy to hear. */
const SOFTEST_VELOCITY = 40;

/** How far past a key's edge a finger may wobble before it counts as a slide. */
const WOBBLE_DP = 4;

/** A finger's position on the surface, in dp. */
export interface SurfaceTouch {
  id: number;
  x: number;
  y: number;
}

export interface TouchListener {
  /** Also fires when a finger slides from one place straight to another. */
  press(finger: number, place: number, velocity: number): void;
  release(finger: number): void;
}

/** A touch nearer the player's edge is louder. */
function velocityAt(zone: Zone, y: number): number {
  const depth = (y - zone.y) / zone.height;
  return Math.round(
    SOFTEST_VELOCITY + depth * (MAX_VELOCITY - SOFTEST_VELOCITY),
  );
}

/** Turns the positions of any number of fingers into presses and releases. */
export function createTouchTracker(zones: Zone[], listener: TouchListener) {
  const zoneByFinger = new Map<number, Zone>();

  function isStillOnZone({ id, x, y }: SurfaceTouch, size: Size): boolean {
    const zone = zoneByFinger.get(id);
    if (!zone) return false;
    const wobbles = [0, -WOBBLE_DP, WOBBLE_DP];
    return wobbles.some(across =>
      wobbles.some(down => zoneUnder(x + across, y + down, size) === zone),
    );
  }

  function zoneUnder(x: number, y: number, { width, height }: Size) {
    return zoneAt(zones, { x: x / width, y: y / height });
  }

  function lift(finger: number): void {
    if (zoneByFinger.delete(finger)) listener.release(finger);
  }

  function land({ id, x, y }: SurfaceTouch, size: Size): void {
    const zone = zoneUnder(x, y, size);
    if (!zone) return lift(id);
    zoneByFinger.set(id, zone);
    listener.press(id, zone.place, velocityAt(zone, y / size.height));
  }

  return {
    land,
    lift,

    move(touch: SurfaceTouch, size: Size): void {
      if (!isStillOnZone(touch, size)) land(touch, size);
    },

    liftAll(): void {
      [...zoneByFinger.keys()].forEach(lift);
    },
  };
}
