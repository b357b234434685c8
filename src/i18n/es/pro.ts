import type english from '../en/pro';

export default {
  payOnce: 'Un solo pago. Sin suscripción.',
  feature: {
    usbMidi: {
      name: 'Teclado MIDI por USB',
      detail: 'Toca en tu DAW desde el teléfono',
    },
    export: {
      name: 'Exportación MIDI',
      detail: 'Envía tus ideas como archivos .mid',
    },
    library: {
      name: 'Biblioteca de ideas',
      detail: 'Guarda todo lo que tarareas',
    },
    chords: {
      name: 'Acordes con un dedo',
      detail: 'Cada pad encaja en tu tonalidad',
    },
    allScales: {
      name: 'Las 12 escalas',
      detail: 'Dórico, mixolidio, blues y más',
    },
  },
  usbWorksWith: {
    android: 'Para Windows, Mac y Linux',
    ios: 'Desde un iPhone, solo con Mac',
  },
  buy: 'Comprar · {{price}}',
  restore: 'Restaurar',
  awaitingApproval:
    'Tu compra está pendiente de aprobación. Pro se activará en cuanto llegue.',
  unreachable: 'No se puede acceder a la tienda. Revisa tu conexión.',
  notOnAndroid: 'Pro aún no está a la venta en Android.',
  notice: {
    unlocked: 'Ya tienes Pro. ¡Gracias!',
    purchaseFailed: 'No se completó la compra. Inténtalo de nuevo.',
    restored: 'Pro restaurado.',
    nothingToRestore: 'Esta cuenta de la tienda no ha comprado Pro.',
    storeUnreachable: 'No hay conexión con la tienda. Inténtalo más tarde.',
    ended: 'Pro ya no figura entre tus compras. Tus ideas se conservan.',
    saveFailed: 'No se pudo guardar el estado de Pro. Libera espacio.',
  },
} satisfies typeof english;
