import type english from '../en/metronome';

export default {
  start: 'Iniciar',
  stop: 'Detener',
  tapTempo: 'Marcar tempo',
  tapHint: 'Toca varias veces siguiendo el pulso',
  quarters: 'BPM · {{marking}}',
  dottedQuarters: 'Negras con puntillo por minuto · {{marking}}',
} satisfies typeof english;
