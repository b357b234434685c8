import type english from '../en/common';

export default {
  tab: {
    Capture: 'Captura',
    Play: 'Tocar',
    Library: 'Biblioteca',
    Metronome: 'Metrónomo',
    Tuner: 'Afinador',
  },
  settings: 'Ajustes',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  save: 'Guardar',
  tryAgain: 'Reintentar',
  needsPro: '{{label}}, requiere Pro',
  playIdea: 'Reproducir',
  stopIdea: 'Detener',
  title: {
    label: 'Título',
    empty: 'Ponle un título a la idea.',
    tooLong: 'El título admite hasta {{limit}} caracteres.',
    discard: '¿Descartar lo que escribiste?',
    discardAction: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  microphone: {
    deniedTitle: 'Zunzun no puede oírte',
    deniedBody:
      'Necesita el micrófono para reconocer las notas. El sonido nunca se guarda ni sale de este teléfono.',
    openSettings: 'Abrir Ajustes',
    failedTitle: 'El micrófono no está disponible',
    failedBody:
      'Puede que lo esté usando otra app o una llamada. Ciérrala y vuelve a intentarlo.',
  },
  crash: {
    title: 'Algo salió mal',
    body: 'Tu boceto y tus ideas están a salvo.',
  },
  settingsNotice: {
    loadFailed: 'No se pudieron leer tus ajustes; se usan los predeterminados.',
    saveFailed:
      'No se pudieron guardar tus ajustes. Revisa el espacio libre del teléfono.',
  },
} satisfies typeof english;
