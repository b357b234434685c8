import { act, fireEvent, screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/theme/palette';
import { fakeDevice } from '../../test/device.fake';
import { renderApp, tap, wait } from '../../test/renderApp';
import { tapSurface, touch } from '../../test/touchSurface';

const button = name => screen.getByRole('button', { name });
const allKeys = () => screen.getAllByRole('button', { name: /^[A-G][♯♭]?\d/ });

async function openPlay(options = {}) {
  const services = await renderApp(options);
  await tap(/^(Play|Tocar)$/, 'tab');
  return services;
}

describe('the keyboard', () => {
  it('plays ten fingers at once', async () => {
    const { player } = await openPlay();
    const names = 'D4 E4 F♯4 G4 A4 D5 E5 F♯5 G5 A5'.split(' ');

    await touch('down', { ...names });

    expect(player.soundingPitches()).toEqual([
      62, 64, 66, 67, 69, 74, 76, 78, 79, 81,
    ]);
  });

  it('follows one finger from E to G while another holds C', async () => {
    const { player } = await openPlay();
    await touch('down', { 1: 'C4, tonic', 2: 'E4' });

    await touch('move', { 2: 'G4' });

    expect(player.soundingPitches()).toEqual([60, 67]);
  });

  it('lights the touched key and renders no other', async () => {
    await openPlay();
    await tapSurface('D4');
    const stylesBefore = allKeys().map(key => key.props.style);

    await touch('down', { 1: 'E4' });

    const rendered = allKeys().filter(
      (key, index) => key.props.style !== stylesBefore[index],
    );
    expect(rendered).toHaveLength(1);
    expect(button('E4')).toHaveStyle({ backgroundColor: PALETTES.light.green });
  });

  it('names and plays its keys an octave up', async () => {
    const { player } = await openPlay();
    await tap('Octave up');

    await touch('down', { 1: 'B6' });

    expect(player.soundingPitches()).toEqual([95]);
  });

  it('shifts no further than two octaves', async () => {
    await openPlay();

    await tap('Octave down');
    await tap('Octave down');

    expect(screen.getByText('Octave −2')).toBeOnTheScreen();
    expect(button('Octave down')).toBeDisabled();
  });

  it('plays the chosen sound', async () => {
    const { player } = await openPlay();
    await tap('Piano');
    await tap('Synth Lead', 'radio');
    await tap('Close');

    await tapSurface('D4');

    expect(player.tones.at(-1)).toMatchObject({
      pitch: 62,
      soundId: 'synthLead',
    });
  });

  it('holds a tapped note until sustain is turned off', async () => {
    const { player } = await openPlay();
    await tap('Sustain', 'switch');

    await tapSurface('D4');
    expect(player.soundingPitches()).toEqual([62]);

    await tap('Sustain', 'switch');
    expect(player.soundingPitches()).toEqual([]);
  });

  it.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('plays a short note for a double tap in %s', async (_, event) => {
    const { player } = await openPlay();

    await fireEvent(button('A4'), event);
    expect(player.soundingPitches()).toEqual([69]);

    await wait(1000);
    expect(player.soundingPitches()).toEqual([]);
  });
});

it.each([
  ['cancelling the touches', () => touch('cancel', { 1: 'D4', 2: 'G4' })],
  ['switching to the pads', () => tap('Pads', 'radio')],
  ['leaving for another tab', () => tap('Capture', 'tab')],
  ['opening Settings', () => tap('Settings')],
  ['going to the background', device => act(() => device.goToBackground())],
])('%s ends held notes on the phone and the computer', async (_, interrupt) => {
  const { player, midiOut, device } = await openPlay({ pro: true });
  await act(() => midiOut.plugIn());
  await touch('down', { 1: 'D4', 2: 'G4' });
  expect(midiOut.soundingPitches()).toEqual([62, 67]);

  await interrupt(device);

  expect(player.soundingPitches()).toEqual([]);
  expect(midiOut.soundingPitches()).toEqual([]);
});

it('keeps the screen awake only while Play is in view', async () => {
  const { device } = await openPlay();
  expect(device.awake).toBe(true);

  await tap('Capture', 'tab');

  expect(device.awake).toBe(false);
});

describe('the pads', () => {
  async function openChords(options = {}) {
    await openPlay({ pro: true, ...options });
    await tap('Pads', 'radio');
    await tap(/^(Chords|Acordes)$/, 'switch');
  }

  it('show the scale lock that was set on the keyboard', async () => {
    await openPlay();
    await tap('Scale lock', 'switch');

    await tap('Pads', 'radio');

    expect(screen.getByRole('switch', { name: 'Scale lock' })).toBeChecked();
  });

  it('play single notes without chord mode', async () => {
    const { player } = await openPlay();
    await tap('Pads', 'radio');

    await touch('down', { 1: 'Pad 1, C3', 2: 'Pad 16, D5' });

    expect(player.soundingPitches()).toEqual([48, 74]);
  });

  it.each([
    ['en-GB', 'Pad 2, D minor', 'iiDm'],
    ['es-MX', 'Pad 7, Si disminuido', 'vii°Si°'],
  ])('show a numeral and a chord name in %s', async (language, name, shown) => {
    await openChords({ device: fakeDevice({ languageTags: [language] }) });

    expect(button(name)).toHaveTextContent(shown);
  });

  it('show the notes of a stack that is no common triad', async () => {
    await openChords();

    await tap('C major');
    await tap('Minor pentatonic', 'radio');
    await tap('Close');

    expect(button(/^Pad 1,/)).toHaveTextContent(/C F B♭/);
  });
});
