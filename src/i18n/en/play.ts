export default {
  surfaceTitle: 'Play with',
  surface: { keyboard: 'Keyboard', pads: 'Pads' },
  scaleLock: 'Scale lock',
  chords: 'Chords',
  sustain: 'Sustain',
  octave: 'Octave {{shift}}',
  octaveDown: 'Octave down',
  octaveUp: 'Octave up',
  key: { tonic: '{{name}}, tonic', locked: '{{name}}, outside the scale' },
  pad: 'Pad {{pad}}, {{name}}',
  chord: {
    major: '{{root}} major',
    minor: '{{root}} minor',
    diminished: '{{root}} diminished',
    augmented: '{{root}} augmented',
  },
};
