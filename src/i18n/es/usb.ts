import type english from '../en/usb';

export default {
  title: 'Configurar MIDI USB',
  chip: {
    absent: 'MIDI USB',
    connected: 'MIDI: conectado',
    error: 'MIDI: error',
    hint: 'Abre la guía de conexión',
  },
  status: {
    disabled: {
      title: 'MIDI USB es parte de Pro',
      body: 'Toca en tu DAW con el teclado, los pads y tus ideas.',
    },
    noCable: {
      title: 'No se detecta el cable',
      body: '¿Ya está conectado? Prueba con otro cable u otro puerto.',
    },
    wrongMode: {
      title: 'Hay cable. Falta activar MIDI.',
      body: 'Queda un paso en este teléfono.',
    },
    noHost: {
      title: 'No se detecta ningún Mac',
      body: 'Un iPhone solo envía MIDI por cable a un Mac.',
    },
    opening: { title: 'Conectando…', body: 'Solo tarda un momento.' },
    unsupported: {
      title: 'Este teléfono no tiene puerto MIDI',
      body: 'Algunos fabricantes no lo incluyen. Aun así puedes exportar tus ideas como archivos .mid.',
    },
    portBusy: {
      title: 'Otra app usa el puerto MIDI',
      body: 'Cierra la otra app de música en este teléfono.',
    },
    openFailed: {
      title: 'No se abrió el puerto MIDI',
      body: 'Reinténtalo, o desconecta el cable y empieza de nuevo.',
    },
    sendFailed: {
      title: 'Las notas no están llegando',
      body: 'Revisa que el cable esté bien conectado en ambos extremos.',
    },
    portOpen: {
      title: 'Conectado',
      body: 'El teclado, los pads y tus ideas salen por el canal {{channel}}.',
    },
  },
  step: {
    cable: {
      title: 'Conecta un cable de datos',
      body: 'Un cable que solo carga no sirve.',
    },
    mode: {
      title: 'Pon el modo USB en MIDI',
      body: 'Despliega las notificaciones, toca la de USB y elige MIDI. Hazlo cada vez que conectes el cable.',
    },
    mac: {
      title: 'Conéctalo a un Mac',
      body: 'Usa un cable de datos. Desbloquea el iPhone y toca Confiar si te lo pide.',
    },
    enable: {
      title: 'Activa el iPhone en el Mac',
      body: 'Abre Configuración de Audio MIDI. En Dispositivos de audio, haz clic en Activar bajo tu iPhone.',
    },
    daw: {
      title: 'Elige el teléfono en tu DAW',
      body: 'Habilítalo como entrada MIDI y activa la grabación en una pista.',
    },
  },
  progress: {
    done: 'Paso {{number}}, hecho',
    next: 'Paso {{number}}, hazlo ahora',
    later: 'Paso {{number}}',
  },
  channel: 'Canal',
  channelTitle: 'Canal MIDI',
  channelHint:
    'Casi todos los DAW reciben por todos los canales, así que el 1 suele servir.',
  mute: 'Silenciar el teléfono',
  muteHint: 'Mientras esté conectado, las notas solo suenan en la computadora.',
  unlock: 'Desbloquear MIDI USB',
  testNote: 'Nota de prueba',
  testNoteSent: 'Do central enviado por el canal {{channel}}.',
  allNotesOff: 'Apagar notas',
  allNotesOffSent: 'Se apagaron todas las notas.',
  help: {
    title: '¿Sigue sin sonar?',
    tip: {
      track:
        'Carga un instrumento en una pista, activa su grabación y haz que reciba por todos los canales o por el canal {{channel}}.',
      name: 'La computadora muestra el teléfono con su propio nombre, no como Zunzun. Si no aparece, reinicia el DAW con el teléfono conectado.',
      android:
        'Las apps de música de este teléfono no necesitan cable: elige Zunzun como su entrada MIDI.',
      ios: 'Puede que tengas que hacer clic en Activar en el Mac cada vez que conectes el cable.',
      record:
        'Para grabar una idea, pon el DAW a su tempo, empieza a grabar y reprodúcela aquí.',
    },
    daw: {
      ableton: {
        title: 'Ableton Live',
        body: 'En Preferencias, abre la página de MIDI y activa Pista en la entrada del teléfono.',
      },
      logic: {
        title: 'Logic Pro y GarageBand',
        body: 'Selecciona una pista de instrumento de software. En Logic, revisa también Ajustes › MIDI › Entradas.',
      },
      flStudio: {
        title: 'FL Studio',
        body: 'En Opciones › Ajustes MIDI, selecciona el teléfono como entrada y actívalo.',
      },
      reaper: {
        title: 'REAPER',
        body: 'Activa el teléfono entre las entradas MIDI de Preferences, elígelo como entrada de la pista y activa la monitorización.',
      },
      cubase: {
        title: 'Cubase',
        body: 'En Configuración de estudio › Configuración de puertos MIDI, incluye el teléfono en All MIDI Inputs.',
      },
    },
  },
  notice: {
    unplugged: 'MIDI USB desconectado.',
    sendFailed: 'No se pudo enviar una nota MIDI. Revisa el cable.',
  },
} satisfies typeof english;
