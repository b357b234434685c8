import { Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useMusicNames } from '../../../i18n/useMusicNames';
import type { Idea } from '../../../ideas/idea';
import { METRES } from '../../../music/beats';
import { range } from '../../../music/numbers';
import { MAX_PITCH, MIN_PITCH } from '../../../music/pitches';
import { usePalette } from '../../../theme/palette';
import { useCanvasFont } from '../../useCanvasFont';
import { LABEL_SIZE, makeLettering } from './lettering';
import { makePaints, rowKind, type Paper } from './paper';

const PITCHES = range(MIN_PITCH, MAX_PITCH);

/** Null until the font has loaded. */
export function usePaper({ keyRoot, scaleId, timeSig }: Idea): Paper | null {
  const palette = usePalette();
  const font = useCanvasFont(LABEL_SIZE);
  const { pitchName } = useMusicNames();

  return useMemo(() => {
    if (!font) return null;
    const key = { keyRoot, scaleId };
    const names = PITCHES.map(pitch => pitchName(pitch, key));
    return {
      paints: makePaints(palette),
      lettering: makeLettering(names, font),
      pathBuilder: Skia.PathBuilder.Make(),
      rowKinds: PITCHES.map(pitch => rowKind(pitch, key)),
      metre: METRES[timeSig],
    };
  }, [palette, font, pitchName, keyRoot, scaleId, timeSig]);
}
