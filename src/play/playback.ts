import { createStore } from 'zustand/vanilla';
import type { Idea } from '../ideas/idea';
import type { MidiSender } from '../midi/midiSender';
import { METRES } from '../music/beats';
import { midiToHz } from '../music/pitches';
import type { SoundId } from '../music/sounds';
import type { Player } from '../services/player';
import type { Settings } from '../settings/settings';
import { clicksIn, createClickTrack } from './clickTrack';
import { createNoteTrack } from './noteTrack';
import { startScheduler, type Scheduler, type Span } from './scheduler';

const AUDITION_SECONDS = 0.3;

interface PlaybackState {
  /** The idea being played, or null when stopped. */
  ideaId: string | null;
  loop: boolean;
  click: boolean;
}

interface Needs {
  player: Player;
  midi: MidiSender;
  settings: Settings;
}

/**
 * What an edit multiplied every beat by. Only halving or doubling the tempo, or
 * undoing that, changes the tempo and the notes together.
 */
function recountFactor(before: Idea, after: Idea): number {
  if (before.bpm === after.bpm) return 1;
  const [was] = before.notes;
  const [now] = after.notes;
  return was && now ? now.lengthBeats / was.lengthBeats : 1;
}

/** Plays one idea at a time, on the phone and over USB. */
export function createPlayback({ player, midi, settings }: Needs) {
  const state = createStore<PlaybackState>(() => ({
    ideaId: null,
    loop: false,
    click: false,
  }));
  const noteTrack = createNoteTrack({ player, midi, settings });
  const clickTrack = createClickTrack(player);
  let scheduler: Scheduler | null = null;
  let playing: Idea;

  function schedule(span: Span) {
    noteTrack.schedule(playing, span);
    if (!state.getState().click) return;
    const { accents, clickBeats } = METRES[playing.timeSig];
    for (const click of clicksIn(span, clickBeats)) {
      const atSeconds = span.secondsAt(click * clickBeats);
      clickTrack.add(accents, click % accents.length, atSeconds);
    }
  }

  function onEnd() {
    scheduler = null;
    state.setState({ ideaId: null });
  }

  function silence() {
    if (!scheduler) return;
    scheduler.stop();
    noteTrack.cancel();
    clickTrack.cancel();
  }

  function stop(): void {
    silence();
    onEnd();
  }

  return {
    state,
    stop,

    play(idea: Idea, fromBeat = 0): void {
      silence();
      playing = idea;
      scheduler = startScheduler(
        player,
        {
          bpm: () => playing.bpm,
          lengthBeats: () => playing.durationBeats,
          loops: () => state.getState().loop,
          schedule,
          onEnd,
          onInterrupted: stop,
        },
        fromBeat < idea.durationBeats ? fromBeat : 0,
      );
      state.setState({ ideaId: idea.id });
    },

    /** Follows an edit to the idea being played. Any other idea is ignored. */
    update(idea: Idea): void {
      if (idea.id !== state.getState().ideaId) return;
      const factor = recountFactor(playing, idea);
      playing = idea;
      scheduler?.recount(factor);
      noteTrack.followEdit(idea, factor);
    },

    setLoop(loop: boolean): void {
      state.setState({ loop });
    },

    setClick(click: boolean): void {
      if (!click) clickTrack.cancel();
      state.setState({ click });
    },

    /** The beat being heard, by the audio clock; 0 when stopped. */
    currentBeat: (): number => scheduler?.currentBeat() ?? 0,

    /** Sounds one short note, as when it is selected on the grid. */
    audition(pitch: number, soundId: SoundId, velocity: number): void {
      midi.tap(pitch, velocity, AUDITION_SECONDS * 1000);
      if (midi.mutesPhone()) return;
      player.wake();
      const hz = midiToHz(pitch, settings.state.getState().a4Hz);
      const tone = player.startTone({ soundId, hz, velocity });
      tone.release(player.nowSeconds() + AUDITION_SECONDS);
    },
  };
}
