import type english from '../en/music';

export default {
  letter: { C: 'Do', D: 'Re', E: 'Mi', F: 'Fa', G: 'Sol', A: 'La', B: 'Si' },
  scale: {
    major: 'mayor',
    minor: 'menor',
    dorian: 'dórico',
    phrygian: 'frigio',
    lydian: 'lidio',
    mixolydian: 'mixolidio',
    locrian: 'locrio',
    harmonicMinor: 'menor armónica',
    melodicMinor: 'menor melódica',
    majorPentatonic: 'pentatónica mayor',
    minorPentatonic: 'pentatónica menor',
    blues: 'blues',
  },
  sound: {
    piano: 'Piano',
    ePiano: 'Piano eléctrico',
    synthLead: 'Sinte solista',
    pad: 'Pad',
  },
  keyAndScale: 'Tonalidad y escala',
  rootTitle: 'Tónica',
  scaleTitle: 'Escala',
  soundTitle: 'Sonido',
  bpm: '{{bpm}} BPM',
  tempo: 'Tempo',
  slower: 'Más lento',
  faster: 'Más rápido',
  timeSig: 'Compás',
} satisfies typeof english;
