import type { MidiOut } from '../services/midiOut';
import { systemNowMs } from './systemClock';

/**
 * The least time between two delayed messages for one note. A native queue
 * that counts whole milliseconds could swap two that are closer.
 */
const ORDER_GAP_MS = 2;
/** A message that fell due this recently may still be in the native queue. */
const IN_FLIGHT_MS = 250;

interface Holder {
  scheduled: boolean;
}

/** One pitch on one channel. Times are on the system clock. */
interface Entry {
  channel: number;
  pitch: number;
  holders: Set<Holder>;
  /** The latest end that a scheduled holder has asked for. */
  heldUntilMs: number;
  /** When its last delayed message falls due. */
  lastDueMs: number;
  /** When its latest delayed note-ons fall due, in order. */
  startsDueMs: number[];
}

/**
 * Knows who holds each note, so that every note-on gets its note-off. A note is
 * never struck twice without an off between: some receivers would keep a voice.
 */
export function createNoteLedger(midiOut: MidiOut) {
  const entries = new Map<number, Entry>();

  function entryFor(channel: number, pitch: number): Entry {
    const id = channel * 128 + pitch;
    const entry = entries.get(id) ?? {
      channel,
      pitch,
      holders: new Set(),
      heldUntilMs: -Infinity,
      lastDueMs: -Infinity,
      startsDueMs: [],
    };
    entries.set(id, entry);
    return entry;
  }

  /** A delayed message never overtakes the one before it for the same note. */
  function sendInOrder(
    entry: Entry,
    dueMs: number | undefined,
    send: (delayMs?: number) => void,
  ) {
    if (dueMs === undefined) return send();
    const orderedMs = Math.max(dueMs, entry.lastDueMs + ORDER_GAP_MS);
    const delayMs = Math.max(0, orderedMs - systemNowMs());
    send(delayMs);
    // The delay counts from the call, which a pause may have made later.
    entry.lastDueMs = systemNowMs() + delayMs;
  }

  /** A delayed note-off goes early, so that a repeated note starts on time. */
  function sendOff(entry: Entry, endMs?: number) {
    const dueMs = endMs === undefined ? undefined : endMs - ORDER_GAP_MS;
    sendInOrder(entry, dueMs, delayMs =>
      midiOut.noteOff(entry.channel, entry.pitch, delayMs),
    );
  }

  function sendOn(entry: Entry, velocity: number, startMs?: number) {
    const { channel, pitch } = entry;
    const nowMs = systemNowMs();
    entry.startsDueMs = entry.startsDueMs.filter(dueMs => dueMs > nowMs);
    sendInOrder(entry, startMs, delayMs =>
      midiOut.noteOn(channel, pitch, velocity, delayMs),
    );
    if (startMs !== undefined) {
      entry.startsDueMs.push(entry.lastDueMs);
    } else if (entry.startsDueMs.length > 0) {
      // A finger has gone ahead of a queued note-on, and must make way for it.
      const waitMs = entry.startsDueMs[0] - ORDER_GAP_MS - systemNowMs();
      midiOut.noteOff(channel, pitch, Math.max(0, waitMs));
    }
  }

  function release(entry: Entry, holder: Holder, endMs = -Infinity) {
    if (!entry.holders.delete(holder)) return;
    entry.heldUntilMs = Math.max(entry.heldUntilMs, endMs);
    if (entry.holders.size > 0) return;
    const busyUntilMs = Math.max(entry.heldUntilMs, entry.lastDueMs);
    const mustWait = busyUntilMs + ORDER_GAP_MS > systemNowMs();
    sendOff(entry, mustWait ? entry.heldUntilMs : undefined);
  }

  /** The queue may have held note-offs, so each is sent again at once. */
  function stopScheduled() {
    midiOut.dropScheduled();
    const inFlightSinceMs = systemNowMs() - IN_FLIGHT_MS;
    for (const entry of entries.values()) {
      const scheduled = [...entry.holders].filter(holder => holder.scheduled);
      const maySound =
        scheduled.length > 0 || entry.lastDueMs > inFlightSinceMs;
      scheduled.forEach(holder => entry.holders.delete(holder));
      entry.heldUntilMs = -Infinity;
      entry.lastDueMs = -Infinity;
      entry.startsDueMs = [];
      if (maySound && entry.holders.size === 0) sendOff(entry);
    }
  }

  function end(entry: Entry) {
    entry.holders.clear();
    sendOff(entry);
  }

  return {
    stopScheduled,

    /** Starts a note, now or at `startMs`, and gives the way to end it. */
    start(channel: number, pitch: number, velocity: number, startMs?: number) {
      const entry = entryFor(channel, pitch);
      const holder = { scheduled: startMs !== undefined };
      const jumpsQueue = !holder.scheduled && entry.lastDueMs > systemNowMs();
      if (entry.holders.size > 0 || jumpsQueue) sendOff(entry, startMs);
      entry.holders.add(holder);
      sendOn(entry, velocity, startMs);
      return (endMs?: number) => release(entry, holder, endMs);
    },

    releaseAll(): void {
      stopScheduled();
      for (const entry of entries.values()) {
        if (entry.holders.size > 0) end(entry);
      }
    },

    /**
     * Ends every note ever played, held or not, in case a note-off was lost on
     * the way. Gives the channels they were on.
     */
    reset(): Set<number> {
      stopScheduled();
      entries.forEach(end);
      return new Set([...entries.values()].map(entry => entry.channel));
    },
  };
}
