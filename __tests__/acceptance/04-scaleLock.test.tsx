import { act, screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/theme/palette';
import { renderApp, tap } from '../../test/renderApp';
import { tapSurface } from '../../test/touchSurface';

const C_SHARP = 'C♯4, outside the scale';

async function lockToCMajor() {
  const services = await renderApp({ pro: true });
  await act(() => services.midiOut.plugIn());
  await tap('Play', 'tab');
  await tap('Scale lock', 'switch');
  return services;
}

describe('Acceptance 4: scale lock', () => {
  it('makes no sound and sends no MIDI for C♯ in C major', async () => {
    const { player, midiOut } = await lockToCMajor();

    await tapSurface(C_SHARP);

    expect(player.tones).toEqual([]);
    expect(midiOut.messages).toEqual([]);
  });

  it('greys the key', async () => {
    await lockToCMajor();

    const key = screen.getByRole('button', { name: C_SHARP });

    expect(key).toBeDisabled();
    expect(key).toHaveStyle({ backgroundColor: PALETTES.light.lockedBlackKey });
  });

  it('still plays the D beside it', async () => {
    const { player, midiOut } = await lockToCMajor();

    await tapSurface('D4');

    expect(player.tones).toMatchObject([{ pitch: 62 }]);
    expect(midiOut.received()).toMatchObject([
      { type: 'noteOn', pitch: 62 },
      { type: 'noteOff', pitch: 62 },
    ]);
  });
});
