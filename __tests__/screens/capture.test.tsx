import { act, screen } from '@testing-library/react-native';
import { evenNotes, hum } from '../../test/hums';
import { fakeMicrophone } from '../../test/microphone.fake';
import {
  humTake,
  renderApp,
  restartApp,
  tap,
  wait,
} from '../../test/renderApp';

const C_MAJOR_TUNE = [60, 64, 67, 60];
const A_MINOR_TUNE = [57, 60, 64, 57];
const sketchIn = key =>
  screen.queryByRole('button', { name: new RegExp(`^Current sketch, ${key}`) });

async function appWithSketch() {
  const services = await renderApp();
  await humTake(services.microphone, C_MAJOR_TUNE);
  await tap('Back');
  return services;
}

describe('permission', () => {
  it('is not asked for before the first tap', async () => {
    const { microphone } = await renderApp();

    expect(microphone.permissionRequests).toBe(0);
  });

  it('leads to the system settings when it is denied', async () => {
    const { device } = await renderApp({
      microphone: fakeMicrophone({ allowed: false }),
    });

    await tap('Record');
    await tap('Open Settings');

    expect(device.settingsOpened).toBe(true);
  });

  it('is no longer explained once it has been given', async () => {
    const { device, microphone } = await renderApp({
      microphone: fakeMicrophone({ allowed: false }),
    });
    await tap('Record');

    microphone.allowed = true;
    await act(device.returnToForeground);
    await wait(0);

    expect(screen.getByText('Hum it before it’s gone')).toBeOnTheScreen();
  });

  it('still leads to a take when its prompt sends the app to the background', async () => {
    const { device, microphone } = await renderApp();
    microphone.requestPermission = async () => {
      device.goToBackground();
      device.returnToForeground();
      return true;
    };

    await tap('Record');

    expect(microphone.isRecording()).toBe(true);
  });
});

describe('a double tap', () => {
  it('on Record does not leave it recording', async () => {
    const { microphone } = await renderApp();
    microphone.requestPermission = () =>
      new Promise(resolve => setTimeout(resolve, 200, true));

    await tap('Record');
    await tap('Record');
    await wait(1000);

    expect(microphone.isRecording()).toBe(false);
  });

  it('on Stop does not begin another take', async () => {
    const { microphone } = await renderApp();
    await tap('Record');

    await tap('Finish recording');
    await tap('Record');

    expect(microphone.isRecording()).toBe(false);
  });
});

describe('while recording', () => {
  async function humming() {
    const services = await renderApp();
    await tap('Record');
    await act(() => services.microphone.hear(hum(evenNotes([57, 64], 1.1))));
    return services;
  }

  it('shows the note and the time', async () => {
    await humming();

    expect(screen.getByText('E4')).toBeOnTheScreen();
    expect(screen.getByText('0:02')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    const { device } = await humming();

    expect(device.awake).toBe(true);
  });

  it('keeps the take when the app goes to the background', async () => {
    const { device, microphone } = await humming();

    await act(device.goToBackground);
    await wait(0);
    await tap('Back');

    expect(microphone.isRecording()).toBe(false);
    expect(screen.getByText('Current sketch')).toBeOnTheScreen();
  });

  it('lets go of the microphone when the user leaves the tab', async () => {
    const { microphone } = await humming();

    await tap('Play', 'tab');

    expect(microphone.isRecording()).toBe(false);
  });
});

describe('the current sketch', () => {
  it('plays from its card', async () => {
    const { player } = await appWithSketch();

    await tap('Play Current sketch');
    await wait(2500);

    expect(player.tones.map(tone => tone.pitch)).toEqual(C_MAJOR_TUNE);
  });

  it('survives a restart', async () => {
    await restartApp(await appWithSketch());

    expect(sketchIn('C major')).toBeOnTheScreen();
  });

  it('is not put in question by a failed take', async () => {
    const { microphone } = await appWithSketch();

    await humTake(microphone, [null, null, null]);

    expect(screen.queryByText('Replace current sketch?')).toBeNull();
    expect(sketchIn('C major')).toBeOnTheScreen();
  });
});

describe('a free user’s second take', () => {
  async function secondTake() {
    const services = await appWithSketch();
    await humTake(services.microphone, A_MINOR_TUNE);
    return services;
  }

  it('becomes the sketch on Replace', async () => {
    await secondTake();

    await tap('Replace');
    await tap('Back');

    expect(sketchIn('A minor')).toBeOnTheScreen();
  });

  it('is dropped on Keep current', async () => {
    await secondTake();

    await tap('Keep current');

    expect(sketchIn('C major')).toBeOnTheScreen();
    expect(screen.queryByText('New take')).toBeNull();
  });

  it('is asked about again after a restart', async () => {
    await restartApp(await secondTake());

    expect(screen.getByText('Replace current sketch?')).toBeOnTheScreen();
  });
});
