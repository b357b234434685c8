import type english from '../en/play';

export default {
  surfaceTitle: 'Tocar con',
  surface: { keyboard: 'Teclado', pads: 'Pads' },
  scaleLock: 'Fijar escala',
  chords: 'Acordes',
  sustain: 'Sustain',
  octave: 'Octava {{shift}}',
  octaveDown: 'Bajar una octava',
  octaveUp: 'Subir una octava',
  key: { tonic: '{{name}}, tónica', locked: '{{name}}, fuera de la escala' },
  pad: 'Pad {{pad}}, {{name}}',
  chord: {
    major: '{{root}} mayor',
    minor: '{{root}} menor',
    diminished: '{{root}} disminuido',
    augmented: '{{root}} aumentado',
  },
} satisfies typeof english;
