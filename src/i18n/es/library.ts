import type english from '../en/library';

export default {
  notice: {
    saveFailed: 'No se pudo guardar. Libera espacio antes de cerrar Zunzun.',
    sketchUnreadable: 'No se pudo abrir tu boceto. Sigue en este teléfono.',
    filed: 'Idea guardada en la Biblioteca.',
    earlierSketchFiled: 'Tu boceto anterior pasó a la Biblioteca.',
    filedOnUpgrade: 'Ya tienes Pro. Tu boceto está en la Biblioteca.',
    duplicated: 'Copia añadida al principio de la Biblioteca.',
    deleted: 'Idea eliminada.',
  },
} satisfies typeof english;
