import { act, screen } from '@testing-library/react-native';
import { fakeDevice } from '../../test/device.fake';
import { ideaWith } from '../../test/ideas';
import { fakeMidiOut } from '../../test/midiOut.fake';
import { openGrid } from '../../test/openGrid';
import { renderApp, tap, wait } from '../../test/renderApp';
import { tapSurface } from '../../test/touchSurface';

async function openPlay(condition, platform = 'android') {
  const midiOut = fakeMidiOut(platform);
  midiOut.become(condition);
  const device = fakeDevice({ platform });
  const services = await renderApp({ pro: true, midiOut, device });
  await tap('Play', 'tab');
  return services;
}

async function openGuide(condition, platform = 'android') {
  const services = await openPlay(condition, platform);
  await tap(/MIDI/);
  return services;
}

describe('the USB chip', () => {
  it('leads a free user to Upgrade, even with a cable in', async () => {
    const { midiOut } = await renderApp();
    await act(midiOut.plugIn);
    await tap('Play', 'tab');

    await tap('USB MIDI, needs Pro');

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  it.each([
    ['portOpen', 'MIDI: connected'],
    ['opening', 'USB MIDI'],
    ['wrongMode', 'USB MIDI'],
    ['openFailed', 'MIDI: error'],
  ])('for %s reads "%s"', async (condition, name) => {
    await openPlay(condition);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('is joined by a toast when the cable is pulled', async () => {
    const { midiOut } = await openPlay('portOpen');

    await act(midiOut.unplug);

    expect(screen.getByText('USB MIDI disconnected.')).toBeOnTheScreen();
  });
});

describe('the setup guide', () => {
  it.each([
    ['noCable', 'No cable found'],
    ['wrongMode', 'Cable found. MIDI is off.'],
    ['portBusy', 'Another app has the MIDI port'],
    ['unsupported', 'This phone offers no MIDI port'],
  ])('for %s says "%s"', async (condition, words) => {
    await openGuide(condition);

    expect(screen.getByText(words)).toBeOnTheScreen();
  });

  it('ticks off a step as soon as it is done', async () => {
    const { midiOut } = await openGuide('noCable');
    expect(screen.getByLabelText(/^Step 1, do this now/)).toBeOnTheScreen();

    await act(() => midiOut.become('wrongMode'));

    expect(screen.getByLabelText(/^Step 1, done/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Step 2, do this now/)).toBeOnTheScreen();
  });

  it('sends an iPhone to the Mac, not to a USB mode', async () => {
    await openGuide('noHost', 'ios');

    expect(screen.getByText('Enable the iPhone on the Mac')).toBeOnTheScreen();
    expect(screen.queryByText('Set USB mode to MIDI')).toBeNull();
  });

  it('offers another try when the port does not open', async () => {
    await openGuide('openFailed');
    expect(screen.queryByText('Connected')).toBeNull();

    await tap('Try again');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('sends a test note that ends by itself', async () => {
    const { midiOut } = await openGuide('portOpen');

    await tap('Send test note');
    await wait(1000);

    expect(midiOut.received()).toMatchObject([
      { type: 'noteOn', pitch: 60 },
      { type: 'noteOff', pitch: 60 },
    ]);
  });

  it('has no test note until the port is open', async () => {
    await openGuide('wrongMode');

    expect(
      screen.getByRole('button', { name: 'Send test note' }),
    ).toBeDisabled();
  });

  it('silences the computer with All notes off', async () => {
    const { midiOut } = await openGuide('portOpen');
    await tap('Send test note');

    await tap('All notes off');

    expect(midiOut.soundingPitches()).toEqual([]);
  });

  it('mutes the phone and not the cable', async () => {
    const { midiOut, player } = await openGuide('portOpen');
    await tap('Mute the phone', 'switch');
    await tap('Back');

    await tapSurface('D4');

    expect(player.tones).toEqual([]);
    expect(midiOut.received()).toHaveLength(2);
  });

  it('has help for common DAWs', async () => {
    await openGuide('portOpen');

    await tap('Still no sound?');

    expect(screen.getByText('Ableton Live')).toBeOnTheScreen();
  });
});

describe('an idea playing over USB', () => {
  it.each([
    ['Stop', () => tap('Stop')],
    ['the background', device => act(device.goToBackground)],
  ])('is silenced by %s', async (_, interrupt) => {
    const { midiOut, device } = await openGrid(ideaWith([[64, 0, 4]]), {
      pro: true,
    });
    await act(midiOut.plugIn);
    await tap('Play');
    await wait(500);
    expect(midiOut.soundingPitches()).toEqual([64]);

    await interrupt(device);

    expect(midiOut.soundingPitches()).toEqual([]);
  });
});
