import type english from '../en/settings';

export default {
  pro: {
    name: 'Zunzun Pro',
    unlocked: 'Activado. ¡Gracias!',
    awaitingApproval: 'Tu compra está pendiente de aprobación.',
    offer: 'MIDI USB, exportación, Biblioteca y más.',
    restore: 'Restaurar compra',
    restoring: 'Consultando la tienda…',
  },
  section: { sound: 'Sonido', usb: 'MIDI USB', app: 'Aplicación' },
  defaultSound: 'Sonido inicial',
  reference: {
    title: 'La4 de referencia',
    value: '{{hz}} Hz',
    hint: 'Se aplica al Afinador, a tus tomas y a los sonidos de la app.',
    reset: 'Volver a {{hz}} Hz',
  },
  countIn: 'Cuenta previa',
  countInHint: 'Un compás antes de cada toma',
  channel: 'Canal',
  guide: 'Guía de conexión',
  language: {
    title: 'Idioma',
    system: 'Del sistema',
    en: 'English',
    es: 'Español',
  },
  offline: 'Funciona sin conexión.\nTus ideas se quedan en este teléfono.',
  about: {
    title: 'Información y licencias',
    version: 'Versión {{version}}',
    name: 'En Cuba, al colibrí se le llama zunzún.',
    privacy: 'Privacidad',
    promise: {
      data: 'Zunzun no recopila ni comparte datos. No tiene cuentas, seguimiento ni anuncios.',
      sound:
        'Lo que capta el micrófono se convierte en notas en este teléfono. El sonido nunca se guarda.',
      ideas:
        'Una idea solo sale de este teléfono si la exportas o la reproduces por MIDI.',
    },
    licences: 'Licencias de código abierto',
  },
} satisfies typeof english;
