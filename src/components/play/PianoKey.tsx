import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useMusicNames } from '../../i18n/useMusicNames';
import { pitchClass } from '../../music/pitches';
import { isInScale, isTonic } from '../../music/scales';
import { isLocked } from '../../play/instrument';
import { makeStyles } from '../../theme/makeStyles';
import { SPACE } from '../../theme/metrics';
import { usePalette, type ColorRole } from '../../theme/palette';
import Text from '../Text';
import Playable from './Playable';
import type { FaceProps } from './TouchSurface';
import { useInstrument } from './useInstrument';
import { isBlackKey } from './zones';

type Look = Record<'fill' | 'ink', ColorRole>;

const HELD: Look = { fill: 'green', ink: 'onGreen' };

const LOOKS = {
  white: {
    open: { fill: 'whiteKey', ink: 'onWhiteKey' },
    locked: { fill: 'lockedWhiteKey', ink: 'blackKey' },
  },
  black: {
    open: { fill: 'blackKey', ink: 'whiteKey' },
    locked: { fill: 'lockedBlackKey', ink: 'whiteKey' },
  },
} satisfies Record<string, Record<string, Look>>;

export default function PianoKey({ place, onActivate }: FaceProps) {
  const { t } = useTranslation();
  const { noteName, pitchName } = useMusicNames();
  const styles = useStyles();
  const palette = usePalette();
  const [instrument, state] = useInstrument();
  const held = useStore(instrument.heldKeys, keys => keys.has(place));

  const pitch = place + 12 * state.octaveShift;
  const locked = isLocked(pitch, state);
  const tonic = isTonic(pitch, state);
  const shade = isBlackKey(pitch) ? 'black' : 'white';
  const look = held ? HELD : LOOKS[shade][locked ? 'locked' : 'open'];

  function spokenName() {
    const name = pitchName(pitch, state);
    if (locked) return t('play.key.locked', { name });
    return tonic ? t('play.key.tonic', { name }) : name;
  }

  /** Every C shows its octave. Keys that the player should avoid are blank. */
  function printedName() {
    if (pitchClass(pitch) === 0) return pitchName(pitch, state);
    const named = shade === 'black' ? isInScale(pitch, state) : !locked;
    return named ? noteName(pitch, state) : '';
  }

  return (
    <Playable
      label={spokenName()}
      aria-disabled={locked}
      onActivate={onActivate}
      style={[
        styles.key,
        styles[shade],
        { backgroundColor: palette[look.fill] },
      ]}
    >
      {tonic && (
        <View style={[styles.dot, { backgroundColor: palette[look.ink] }]} />
      )}
      <Text
        variant="caption"
        color={look.ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {printedName()}
      </Text>
    </Playable>
  );
}

const useStyles = makeStyles(palette => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    paddingBottom: SPACE.small,
  },
  white: {
    marginHorizontal: 1,
    marginBottom: SPACE.small,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: 'inset 0 -5px 0 #0000001A',
  },
  black: {
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: 'inset 0 -5px 0 #FFFFFF24, 0 2px 3px #00000059',
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
}));
