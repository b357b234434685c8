import { systemNowMs } from '../midi/systemClock';
import { beatsToSeconds, secondsToBeats } from '../music/beats';
import { clamp } from '../music/numbers';
import type { Player } from '../services/player';

export const TICK_MS = 20;
/** Long enough to outlast opening a screen. An edit is heard this much later. */
const LOOK_AHEAD_SECONDS = 0.3;
/** Lets the first sound reach the audio thread before it is due. */
const LEAD_IN_SECONDS = 0.04;
/** The audio clock moves a buffer at a time, and each step is seen up to a tick late. */
const CLOCK_SLACK_MS = 30;
/** A clock that stands still this long has lost the speaker, as to a phone call. */
const GIVE_UP_MS = 3000;

/** A stretch of music to hand over: `fromBeat` is in it and `toBeat` is not. */
export interface Span {
  fromBeat: number;
  toBeat: number;
  /** True when the part ends or loops at `toBeat`. */
  reachesEnd: boolean;
  /** When a beat sounds, on the audio clock. */
  secondsAt(beat: number): number;
  /** The same moment on the system clock, which MIDI uses. */
  systemMsAt(beat: number): number;
}

/** What is played. It is asked afresh on every tick, so it may change. */
export interface Part {
  bpm(): number;
  lengthBeats(): number;
  loops(): boolean;
  schedule(span: Span): void;
  /** Called once the last beat has been heard. */
  onEnd?(): void;
  /** Called if the audio clock stops. The part should then stop too. */
  onInterrupted(): void;
}

interface Position {
  beat: number;
  seconds: number;
}

/**
 * Hands a part out in spans, a little ahead of the audio clock. The spans join
 * exactly and none is taken back, so no beat is scheduled twice or missed.
 */
export function startScheduler(player: Player, part: Part, firstBeat = 0) {
  player.wake();
  const timer = setInterval(tick, TICK_MS);
  let lastTickSeconds = player.nowSeconds();
  let stoodStillMs = 0;
  /** How far the music has been handed out. */
  let cursor: Position | null = null;
  /** Where the span being heard began, then each later one. */
  const marks: (Position & { bpm: number })[] = [];
  let systemOffsetMs: number | null = null;

  /**
   * Following each step of the audio clock would make MIDI jitter, so the
   * offset stays put until the two clocks have really drifted apart.
   */
  function compareClocks(nowSeconds: number): number {
    const seenMs = systemNowMs() - nowSeconds * 1000;
    systemOffsetMs = clamp(
      systemOffsetMs ?? seenMs,
      seenMs - CLOCK_SLACK_MS,
      seenMs + CLOCK_SLACK_MS,
    );
    return systemOffsetMs;
  }

  function handOut(from: Position, untilSeconds: number, offsetMs: number) {
    const bpm = part.bpm();
    const lastBeat = Math.max(from.beat, part.lengthBeats());
    const toBeat = Math.min(
      lastBeat,
      from.beat + secondsToBeats(untilSeconds - from.seconds, bpm),
    );
    const reachesEnd = toBeat === lastBeat;
    const secondsAt = (beat: number) =>
      from.seconds + beatsToSeconds(beat - from.beat, bpm);

    marks.push({ beat: from.beat, seconds: from.seconds, bpm });
    part.schedule({
      fromBeat: from.beat,
      toBeat,
      reachesEnd,
      secondsAt,
      systemMsAt: beat => secondsAt(beat) * 1000 + offsetMs,
    });
    const seconds = reachesEnd ? secondsAt(toBeat) : untilSeconds;
    return { beat: toBeat, seconds };
  }

  function tick() {
    const nowSeconds = player.nowSeconds();
    // The clock stands still between buffers and as it wakes. MIDI timed from it would be off.
    if (nowSeconds === lastTickSeconds) {
      stoodStillMs += TICK_MS;
      if (stoodStillMs >= GIVE_UP_MS) part.onInterrupted();
      return;
    }
    lastTickSeconds = nowSeconds;
    stoodStillMs = 0;
    lookAhead(nowSeconds);
  }

  function lookAhead(nowSeconds: number) {
    const offsetMs = compareClocks(nowSeconds);
    const untilSeconds = nowSeconds + LOOK_AHEAD_SECONDS;
    cursor ??= { beat: firstBeat, seconds: nowSeconds + LEAD_IN_SECONDS };
    forgetHeard(nowSeconds);

    while (cursor.seconds < untilSeconds) {
      cursor = handOut(cursor, untilSeconds, offsetMs);
      if (cursor.beat < part.lengthBeats()) return;
      if (!part.loops()) return endOnceHeard(cursor.seconds);
      cursor.beat = 0;
    }
  }

  function endOnceHeard(endSeconds: number) {
    if (player.nowSeconds() < endSeconds) return;
    clearInterval(timer);
    part.onEnd?.();
  }

  function forgetHeard(nowSeconds: number) {
    while (marks.length > 1 && marks[1].seconds <= nowSeconds) marks.shift();
  }

  return {
    stop: () => clearInterval(timer),

    /** Keeps the place in a part whose beats and tempo were all multiplied. */
    recount(factor: number): void {
      firstBeat *= factor;
      if (cursor) cursor.beat *= factor;
      for (const mark of marks) {
        mark.beat *= factor;
        mark.bpm *= factor;
      }
    },

    /** The beat being heard now. */
    currentBeat(): number {
      const nowSeconds = player.nowSeconds();
      forgetHeard(nowSeconds);
      if (marks.length === 0) return firstBeat;
      const { beat, seconds, bpm } = marks[0];
      return beat + secondsToBeats(Math.max(0, nowSeconds - seconds), bpm);
    },
  };
}

export type Scheduler = ReturnType<typeof startScheduler>;
