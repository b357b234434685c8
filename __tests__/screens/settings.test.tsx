import { fireEvent, screen } from '@testing-library/react-native';
import { fakeBilling, FAKE_PRICE } from '../../dev/billing.fake';
import { version } from '../../package.json';
import { fakeDevice } from '../../test/device.fake';
import { renderApp, restartApp, tap, wait } from '../../test/renderApp';

const button = name => screen.getByRole('button', { name });

async function openSettings(given = {}) {
  const services = await renderApp(given);
  await tap(/^(Settings|Ajustes)$/);
  return services;
}

describe('a setting', () => {
  it.each([
    ['Default sound, Piano', 'Pad', 'radio', 'Default sound, Pad'],
    [
      'A4 reference, 440 Hz',
      'Raise the reference',
      'button',
      'A4 reference, 441 Hz',
    ],
    ['Channel, 1', '16', 'radio', 'Channel, 16'],
    ['Language, System', 'Español', 'radio', 'Idioma, Español'],
  ])(
    'changed from "%s" survives a restart',
    async (row, choice, role, changedRow) => {
      const services = await openSettings();
      await tap(row);
      await tap(choice, role);

      await restartApp(services);
      await tap(/^(Settings|Ajustes)$/);

      expect(button(changedRow)).toBeOnTheScreen();
    },
  );

  it('for the count-in survives a restart', async () => {
    const services = await openSettings();
    await tap('Count-in', 'switch');

    await restartApp(services);
    await tap('Settings');

    expect(screen.getByRole('switch', { name: 'Count-in' })).toBeChecked();
  });

  it('for the count-in reaches Capture at once', async () => {
    await openSettings();

    await tap('Count-in', 'switch');
    await tap('Back');

    expect(screen.getByText('Count-in on')).toBeOnTheScreen();
  });

  it('for English overrides a Spanish phone at once', async () => {
    await openSettings({ device: fakeDevice({ languageTags: ['es-MX'] }) });

    await tap('Idioma, Del sistema');
    await tap('English', 'radio');

    expect(button('Language, English')).toBeOnTheScreen();
  });
});

describe('the A4 reference', () => {
  it.each([
    ['Lower the reference', 'A4 = 430 Hz'],
    ['Raise the reference', 'A4 = 450 Hz'],
  ])('with "%s" held stops at %s', async (name, limit) => {
    await openSettings();
    await tap(/^A4 reference/);

    await fireEvent(button(name), 'longPress');
    for (let step = 0; step < 20; step++) await wait(100);

    expect(screen.getByText(limit)).toBeOnTheScreen();
  });

  it('goes back to concert pitch in one tap', async () => {
    await openSettings();
    await tap(/^A4 reference/);
    await tap('Lower the reference');

    await tap('Back to 440 Hz');

    expect(screen.getByText('A4 = 440 Hz')).toBeOnTheScreen();
  });
});

describe('Pro', () => {
  it('shows as unlocked to its owner', async () => {
    await openSettings({ pro: true });

    expect(screen.getByText('Unlocked. Thank you.')).toBeOnTheScreen();
  });

  it('leads a free user to Upgrade', async () => {
    await openSettings();

    await tap('Zunzun Pro');

    expect(button(`Buy · ${FAKE_PRICE}`)).toBeOnTheScreen();
  });

  it('is restored from here', async () => {
    const billing = fakeBilling('unreachable', { owned: true });
    await openSettings({ billing });
    billing.setScript('success');

    await tap('Restore purchase');

    expect(screen.getByText('Unlocked. Thank you.')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('gives the version', async () => {
    await openSettings();

    await tap('About and licences');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('shows a licence with its copyright', async () => {
    await openSettings();
    await tap('About and licences');

    await tap('Figtree');

    expect(screen.getByText(/The Figtree Project Authors/)).toBeOnTheScreen();
    expect(screen.getByText(/^SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
