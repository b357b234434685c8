export default {
  start: 'Start',
  stop: 'Stop',
  tapTempo: 'Tap tempo',
  tapHint: 'Tap a few times on the beat',
  quarters: 'BPM · {{marking}}',
  dottedQuarters: 'Dotted quarters per minute · {{marking}}',
};
