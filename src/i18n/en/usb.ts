export default {
  notice: {
    unplugged: 'USB MIDI disconnected.',
    sendFailed: 'A MIDI note could not be sent. Check the cable.',
  },
};
