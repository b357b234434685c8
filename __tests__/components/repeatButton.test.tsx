import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import RepeatButton from '../../src/components/RepeatButton';
import { createI18n } from '../../src/i18n/i18n';

const i18n = createI18n('en');
const button = props => (
  <I18nextProvider i18n={i18n}>
    <RepeatButton icon="plus" label="More" {...props} />
  </I18nextProvider>
);

it('does not run on after being disabled under the finger', async () => {
  const onStep = jest.fn();
  await render(button({ onStep }));
  await fireEvent(screen.getByRole('button'), 'longPress');

  await screen.rerender(button({ onStep, disabled: true }));
  await screen.rerender(button({ onStep }));
  jest.advanceTimersByTime(1000);

  expect(onStep).not.toHaveBeenCalled();
});
