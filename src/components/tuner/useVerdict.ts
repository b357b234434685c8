import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { verdictOn } from '../../pitch/tunerReader';

const LOOKS = {
  silent: { color: 'quiet', tone: 'control', icon: 'microphone' },
  flat: { color: 'gold', tone: 'gold', icon: 'up' },
  inTune: { color: 'green', tone: 'soft', icon: 'check' },
  sharp: { color: 'gold', tone: 'gold', icon: 'down' },
} as const;

/** Whether the note is in tune, and how that looks. */
export function useVerdict() {
  const { tuner } = useSketchbook();
  const verdict = useStore(tuner.readout, reading =>
    reading ? verdictOn(reading.cents) : 'silent',
  );
  return { verdict, ...LOOKS[verdict] } as const;
}
