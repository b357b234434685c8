import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import type { Idea } from '../../ideas/idea';
import { METRES } from '../../music/beats';
import { clamp } from '../../music/numbers';

export type Transport = ReturnType<typeof useTransport>;

/** Plays the idea from a chosen beat, follows its edits, and stops on leaving. */
export function useTransport(idea: Idea) {
  const { playback } = useSketchbook();
  const playing = useStore(playback.state, state => state.ideaId === idea.id);
  const [chosenBeat, setChosenBeat] = useState(0);
  const startBeat = chosenBeat < idea.durationBeats ? chosenBeat : 0;

  useEffect(() => playback.update(idea), [playback, idea]);
  useFocusEffect(useCallback(() => playback.stop, [playback]));

  /** Null as soon as it stops, which may be a frame before `playing` says so. */
  const currentBeat = useCallback(
    () => (playback.state.getState().ideaId ? playback.currentBeat() : null),
    [playback],
  );

  return {
    playing,
    startBeat,
    currentBeat,
    toggle: () => (playing ? playback.stop() : playback.play(idea, startBeat)),

    /** Takes the nearest beat of the metre. */
    seek(tappedBeat: number) {
      const { pulseBeats } = METRES[idea.timeSig];
      const nearest = Math.round(tappedBeat / pulseBeats) * pulseBeats;
      const beat = clamp(nearest, 0, idea.durationBeats - pulseBeats);
      setChosenBeat(beat);
      if (playing) playback.play(idea, beat);
    },
  };
}
