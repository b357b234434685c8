import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { endBeat, type Note } from '../ideas/idea';
import { usePalette } from '../theme/palette';

const WIDTH = 80;
const HEIGHT = 60;
const MARGIN = 12;
const THICKNESS = 4.5;
/** The opening identifies a tune; more would blur at this size. */
const NOTES_SHOWN = 16;
/** Keeps a melody of small steps from looking like one of leaps. */
const LEAST_SPAN_SEMITONES = 7;

function dashesFor(notes: Note[]): string {
  if (notes.length === 0) return '';
  const pitches = notes.map(note => note.pitch);
  const lowest = Math.min(...pitches);
  const highest = Math.max(...pitches);
  const rowHeight =
    (HEIGHT - 2 * MARGIN) / Math.max(LEAST_SPAN_SEMITONES, highest - lowest);
  const firstBeat = notes[0].startBeat;
  const beatWidth =
    (WIDTH - 2 * MARGIN + THICKNESS) /
    (Math.max(...notes.map(endBeat)) - firstBeat);

  return notes
    .map(note => {
      const x = MARGIN + (note.startBeat - firstBeat) * beatWidth;
      const y = HEIGHT / 2 + ((lowest + highest) / 2 - note.pitch) * rowHeight;
      // The round caps add one thickness to every dash.
      const length = Math.max(0.1, note.lengthBeats * beatWidth - THICKNESS);
      return `M${x.toFixed(1)} ${y.toFixed(1)}h${length.toFixed(1)}`;
    })
    .join('');
}

export default memo(function MelodyPicture({ notes }: { notes: Note[] }) {
  const palette = usePalette();
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Rect width={WIDTH} height={HEIGHT} rx={14} fill={palette.softGreen} />
      <Path
        d={dashesFor(notes.slice(0, NOTES_SHOWN))}
        stroke={palette.green}
        strokeWidth={THICKNESS}
        strokeLinecap="round"
      />
    </Svg>
  );
});
