import type english from '../en/usb';

export default {
  notice: {
    unplugged: 'MIDI por USB desconectado.',
    sendFailed: 'No se pudo enviar una nota MIDI. Revisa el cable.',
  },
} satisfies typeof english;
