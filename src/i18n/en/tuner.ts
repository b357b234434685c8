export default {
  verdict: {
    silent: 'Play a note',
    flat: 'Flat · tune up',
    inTune: 'In tune',
    sharp: 'Sharp · tune down',
  },
  needle: 'Tuning needle',
  noNote: 'No note',
  cents: 'cents',
  hz: 'Hz',
  reference: {
    title: 'Reference',
    value: 'A4 = {{hz}} Hz',
    lower: 'Lower the reference',
    raise: 'Raise the reference',
  },
};
