import { act, fireEvent, screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/theme/palette';
import { renderApp, tap, wait } from '../../test/renderApp';
import { tone } from '../../test/tones';

const dial = () => screen.getByLabelText('Tuning needle');

async function playToTuner(pitch: number) {
  const { microphone } = await renderApp();
  await tap('Tuner', 'tab');
  const layout = { width: 300, height: 200 };
  await fireEvent(dial(), 'layout', { nativeEvent: { layout } });
  await act(() => microphone.hear(tone(pitch, 1)));
  await wait(500);
}

/** The one part of the dial that turns. */
function needle() {
  const [{ props }] = dial().queryAll(node => node.props.transform?.get);
  const [{ rotate }] = props.transform.get();
  return { color: props.color, degrees: (rotate * 180) / Math.PI };
}

describe('Acceptance 7: tuner', () => {
  it('shows 440 Hz as A4 at 0 cents', async () => {
    await playToTuner(69);

    expect(screen.getByLabelText('A4')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 cents')).toBeOnTheScreen();
    expect(screen.getByLabelText('440.0 Hz')).toBeOnTheScreen();
  });

  it('stands the needle upright in green', async () => {
    await playToTuner(69);

    expect(needle()).toEqual({
      color: PALETTES.light.green,
      degrees: expect.closeTo(0, 0),
    });
  });

  it('leans the needle left in gold for a flat note', async () => {
    await playToTuner(68.75);

    expect(needle()).toEqual({
      color: PALETTES.light.gold,
      degrees: expect.closeTo(-30, 0),
    });
  });
});
