import type english from '../en/capture';

export default {
  welcomeTitle: 'Tararéala antes de olvidarla',
  welcomeBody:
    'Tararea, canta o silba hasta un minuto.\nTendrás las notas, la tonalidad y el tempo.',
  noMelodyTitle: 'No se detectó ninguna melodía. Inténtalo de nuevo.',
  noMelodyBody: 'Tararea al menos un segundo, cerca del teléfono.',
  record: 'Grabar',
  finish: 'Terminar la grabación',
  listening: 'Escuchando… toca para terminar',
  countingIn: 'Cuenta previa… prepárate',
  countInOn: 'Con cuenta previa',
  countInOff: 'Sin cuenta previa',
  trace: 'La altura de tu voz mientras cantas',
  level: 'Nivel del micrófono',
  currentSketch: 'Boceto actual',
  newTake: 'Toma nueva',
  replace: {
    title: '¿Reemplazar el boceto actual?',
    body: 'La versión gratuita guarda un boceto. Pro guarda todas tus ideas.',
    replace: 'Reemplazar',
    keepCurrent: 'Conservar el actual',
    keepBoth: 'Conservar ambos',
  },
  notice: {
    timeLimit: 'Una toma dura hasta {{seconds}} segundos, así que terminó ahí.',
    cutShort: 'El micrófono se detuvo, así que la toma terminó ahí.',
  },
} satisfies typeof english;
