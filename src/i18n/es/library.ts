import type english from '../en/library';

export default {
  search: 'Buscar ideas',
  clearSearch: 'Borrar la búsqueda',
  today: 'Hoy',
  yesterday: 'Ayer',
  action: { rename: 'Renombrar', duplicate: 'Duplicar', delete: 'Eliminar' },
  actionHint:
    'Desliza o mantén pulsada una idea para renombrarla, duplicarla o eliminarla.',
  renameHeading: 'Renombrar la idea',
  confirmDelete: {
    title: '¿Eliminar «{{title}}»?',
    body: 'No se puede deshacer.',
  },
  loading: 'Abriendo tus ideas…',
  empty: {
    title: 'Aún no hay ideas: tararea una en Captura.',
    body: 'Los bocetos llegan aquí cuando los guardas o cuando tarareas uno nuevo.',
    action: 'Ir a Captura',
    openSketch: 'Abrir el boceto actual',
  },
  noMatch: {
    title: 'Ninguna idea coincide',
    body: 'Prueba con otra palabra del título.',
    action: 'Ver todas las ideas',
  },
  locked: {
    title: 'Guarda todo lo que tarareas',
    body: 'La versión gratuita conserva un boceto. Con Pro los tienes todos, listos para buscar, escuchar y exportar.',
    kept_one:
      'Tu idea guardada sigue en este teléfono. Con Pro vuelves a abrirla.',
    kept_other:
      'Tus {{count}} ideas guardadas siguen en este teléfono. Con Pro vuelves a abrirlas.',
    action: 'Pasar a Pro',
  },
  failed: 'No se pudo abrir tu Biblioteca.',
  unreadable_one: 'No se pudo abrir una idea.',
  unreadable_other: 'No se pudieron abrir {{count}} ideas.',
  nothingDeleted: 'No se eliminó nada. Inténtalo de nuevo o actualiza Zunzun.',
  notice: {
    saveFailed: 'No se pudo guardar. Libera espacio antes de cerrar Zunzun.',
    sketchUnreadable: 'No se pudo abrir tu boceto. Sigue en este teléfono.',
    filed: 'Idea guardada en la Biblioteca.',
    earlierSketchFiled: 'Tu boceto anterior pasó a la Biblioteca.',
    filedOnUpgrade: 'Tu boceto ya está en la Biblioteca.',
    duplicated: 'Copia añadida al principio de la Biblioteca.',
    deleted: 'Idea eliminada.',
  },
} satisfies typeof english;
