import { act } from '@testing-library/react-native';
import { renderApp, tap } from '../../test/renderApp';
import { tapSurface } from '../../test/touchSurface';

describe('Acceptance 9: USB output', () => {
  it('sends a pad to the computer as a note-on and a note-off on the set channel', async () => {
    const { midiOut } = await renderApp({ pro: true });
    await act(midiOut.plugIn);
    await tap('Play', 'tab');
    await tap('MIDI: connected');
    await tap('Channel, 1');
    await tap('10', 'radio');
    await tap('Back');
    await tap('Pads', 'radio');

    await tapSurface('Pad 1, C3');

    expect(midiOut.received()).toMatchObject([
      { type: 'noteOn', channel: 10, pitch: 48 },
      { type: 'noteOff', channel: 10, pitch: 48 },
    ]);
  });
});
