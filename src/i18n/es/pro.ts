import type english from '../en/pro';

export default {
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
