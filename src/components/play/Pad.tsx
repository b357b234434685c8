import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMusicNames } from '../../i18n/useMusicNames';
import { triadOf } from '../../music/chords';
import { isTonic } from '../../music/scales';
import { padDegree, padPitches } from '../../play/pads';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { TONES } from '../../theme/tones';
import type { TypeVariant } from '../../theme/typography';
import Text from '../Text';
import Playable from './Playable';
import type { FaceProps } from './TouchSurface';
import { useInstrument } from './useInstrument';

const PLAIN = { fill: 'card', ink: 'text' } as const;

export default function Pad({ place: pad, onActivate }: FaceProps) {
  const { t } = useTranslation();
  const { noteName, pitchName } = useMusicNames();
  const palette = usePalette();
  const [instrument, state] = useInstrument();
  const held = useStore(instrument.heldPads, pads => pads.has(pad));

  const pitches = padPitches(pad, state, state.chordMode);
  const lowest = pitches[0] + 12 * state.octaveShift;
  const resting = isTonic(lowest, state) ? TONES.soft : PLAIN;
  const { fill, ink } = held ? TONES.green : resting;

  function names(): { printed: string; spoken?: string } {
    if (!state.chordMode) return { printed: pitchName(lowest, state) };
    const notes = pitches.map(pitch => noteName(pitch, state));
    const triad = triadOf(pitches);
    if (!triad) return { printed: notes.join(' ') };
    return {
      printed: notes[0] + triad.nameSign,
      spoken: t(`play.chord.${triad.quality}`, { root: notes[0] }),
    };
  }
  const { printed, spoken = printed } = names();

  return (
    <Playable
      label={t('play.pad', { pad, name: spoken })}
      onActivate={onActivate}
      style={[styles.pad, { backgroundColor: palette[fill] }]}
    >
      <Text
        variant="caption"
        color={ink === 'text' ? 'quiet' : ink}
        maxFontSizeMultiplier={1.1}
      >
        {padDegree(pad, state, state.chordMode)}
      </Text>
      <Text
        variant={typeFor(printed)}
        color={ink}
        numberOfLines={printed.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
      >
        {printed}
      </Text>
    </Playable>
  );
}

/** A pad is a thumb wide, and has to hold anything from "C" to "Sol♯ Do♯ Fa♯". */
function typeFor(name: string): TypeVariant {
  if (name.length <= 4) return 'subheading';
  return name.length <= 7 ? 'strong' : 'caption';
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    marginHorizontal: SPACE.tight,
    marginBottom: SPACE.small,
    paddingVertical: SPACE.small,
    paddingLeft: 10,
    paddingRight: SPACE.tight,
    borderRadius: RADIUS.tile,
    justifyContent: 'space-between',
  },
});
