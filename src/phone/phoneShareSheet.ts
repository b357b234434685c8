import type Share from 'react-native-share';
import type { PhonePlatform } from '../services/device';
import type { ShareSheet } from '../services/shareSheet';

// Hermes has it, but React Native's types leave it out.
declare function btoa(binary: string): string;

const MIDI_TYPE = 'audio/midi';

const toBase64 = (bytes: Uint8Array) =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

export function createPhoneShareSheet(
  share: Pick<typeof Share, 'open'>,
  platform: PhonePlatform,
): ShareSheet {
  return {
    async shareMidiFile(fileName, bytes) {
      const { success } = await share.open({
        url: `data:${MIDI_TYPE};base64,${toBase64(bytes)}`,
        type: MIDI_TYPE,
        // On Android the library adds the type's extension itself.
        filename:
          platform === 'android' ? fileName.replace(/\.mid$/, '') : fileName,
        // Its file provider does not cover the external cache it uses by default.
        useInternalStorage: true,
        failOnCancel: false,
      });
      return success ? 'shared' : 'dismissed';
    },
  };
}
