import { fireEvent, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';

import { DomainError } from '@core/errors/domain-error';

import { Button } from '@/components/ui/button';
import { useWrite } from '@/hooks/use-write';
import { useLanguageStore } from '@/i18n/language-store';

import { renderWithProviders } from '../support/render';

function FailingButton({ error }) {
  const { mutate } = useWrite(() => Promise.reject(error));
  return <Button label="Save" onPress={mutate} />;
}

// A toast's timer would outlive the test.
jest.useFakeTimers();

test.each([
  ['a refusal by the rules', new FirebaseError('permission-denied', ''), 'en', /do not have permission/],
  ['a refusal by the server', new DomainError('roleNotAllowed'), 'de', /Ihre Rolle erlaubt das nicht/],
  ['a timeout', new DomainError('timeout'), 'en', /Check whether your change was saved/],
])("%s shows a toast in the user's language", async (_name, error, chosenLanguage, expectedText) => {
  useLanguageStore.setState({ chosenLanguage });
  await renderWithProviders(<FailingButton error={error} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
