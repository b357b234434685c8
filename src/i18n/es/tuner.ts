import type english from '../en/tuner';

export default {
  verdict: {
    silent: 'Toca una nota',
    flat: 'Bajo · sube el tono',
    inTune: 'Afinado',
    sharp: 'Alto · baja el tono',
  },
  needle: 'Aguja de afinación',
  noNote: 'Ninguna nota',
  cents: 'cents',
  hz: 'Hz',
  reference: {
    title: 'Referencia',
    value: 'La4 = {{hz}} Hz',
    lower: 'Bajar la referencia',
    raise: 'Subir la referencia',
  },
} satisfies typeof english;
