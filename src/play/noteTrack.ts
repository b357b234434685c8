import { endBeat, type Idea, type NoteEvent } from '../ideas/idea';
import type { MidiSender } from '../midi/midiSender';
import { clamp } from '../music/numbers';
import { midiToHz } from '../music/pitches';
import type { Player, SoundingTone } from '../services/player';
import type { Settings } from '../settings/settings';
import type { Span } from './scheduler';

interface Needs {
  player: Player;
  midi: MidiSender;
  settings: Settings;
}

/** A note whose start has been scheduled, and whose end has not. */
interface OpenNote {
  note: NoteEvent;
  untilBeat: number;
  tone: SoundingTone | null;
  endMidi: (endMs: number) => void;
}

/** A binary search, so that a tick costs the same however long the idea is. */
function firstIndexFrom(notes: NoteEvent[], beat: number): number {
  let low = 0;
  let high = notes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (notes[middle].startBeat < beat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Sends an idea's notes to the speaker and the cable, span by span. A note's
 * end goes out with the span it falls in, so it follows edits and tempo changes.
 */
export function createNoteTrack({ player, midi, settings }: Needs) {
  const openByPitch = new Map<number, OpenNote>();
  /** Tones whose release is scheduled, which stopping must still cut short. */
  let ending: { tone: SoundingTone; atSeconds: number }[] = [];

  function open(note: NoteEvent, idea: Idea, span: Span) {
    const { pitch, velocity, startBeat } = note;
    const hz = midiToHz(pitch, settings.state.getState().a4Hz);
    const atSeconds = Math.max(span.secondsAt(startBeat), player.nowSeconds());
    openByPitch.set(pitch, {
      note,
      untilBeat: endBeat(note),
      endMidi: midi.schedule(pitch, velocity, span.systemMsAt(startBeat)),
      tone: midi.mutesPhone()
        ? null
        : player.startTone({ soundId: idea.soundId, hz, velocity }, atSeconds),
    });
  }

  function close(openNote: OpenNote, latestBeat: number, span: Span) {
    const { note, untilBeat, tone, endMidi } = openNote;
    const beat = clamp(untilBeat, span.fromBeat, latestBeat);
    openByPitch.delete(note.pitch);
    endMidi(span.systemMsAt(beat));
    if (!tone) return;
    const nowSeconds = player.nowSeconds();
    const atSeconds = Math.max(span.secondsAt(beat), nowSeconds);
    tone.release(atSeconds);
    ending = ending.filter(earlier => earlier.atSeconds > nowSeconds);
    ending.push({ tone, atSeconds });
  }

  return {
    schedule(idea: Idea, span: Span): void {
      const starting = idea.notes.slice(
        firstIndexFrom(idea.notes, span.fromBeat),
        firstIndexFrom(idea.notes, span.toBeat),
      );
      for (const note of starting) {
        const earlier = openByPitch.get(note.pitch);
        if (earlier) close(earlier, note.startBeat, span);
        // After a long stall, notes that are already over would come in a burst.
        const isOver = span.secondsAt(endBeat(note)) <= player.nowSeconds();
        if (!isOver) open(note, idea, span);
      }
      for (const openNote of openByPitch.values()) {
        if (span.reachesEnd || openNote.untilBeat <= span.toBeat) {
          close(openNote, span.toBeat, span);
        }
      }
    },

    /** An open note takes its new length, or ends if it was moved or deleted. */
    followEdit(idea: Idea, recountFactor: number): void {
      for (const openNote of openByPitch.values()) {
        const { id, pitch, startBeat } = openNote.note;
        const edited = idea.notes.find(note => note.id === id);
        const stayed =
          edited?.pitch === pitch &&
          edited.startBeat === startBeat * recountFactor;
        if (stayed) openNote.note = edited;
        openNote.untilBeat = stayed ? endBeat(edited) : 0;
      }
    },

    cancel(): void {
      midi.stopScheduled();
      openByPitch.forEach(({ tone }) => tone?.cancel());
      openByPitch.clear();
      ending.splice(0).forEach(({ tone }) => tone.cancel());
    },
  };
}
