import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { UiProvider } from '../provider';
import { askText, chooseAction, confirm, dismissQuestions } from './ask';

beforeEach(() => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <UiProvider />
    </SafeAreaInsetsContext>,
  );
});

async function open(question) {
  let reply;
  await act(async () => {
    reply = question();
  });
  return { reply };
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('an action sheet answers with the chosen value', async () => {
  const { reply } = await open(() => chooseAction({ actions: [{ value: 'pin', label: 'Pin' }] }));
  await press('Pin');

  expect(await reply).toBe('pin');
});

test('a reason is required, and is not thrown away without a question', async () => {
  const { reply } = await open(() =>
    askText({ title: 'Why?', label: 'Reason', confirmLabel: 'Reject' }),
  );
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Reason'), ' No cover ');
  await press('Cancel');
  await press('Keep editing');
  await press('Reject');

  expect(await reply).toBe('No cover');
});

test('a dismissed confirmation counts as no', async () => {
  const { reply } = await open(() => confirm({ title: 'Delete?', confirmLabel: 'Delete' }));
  await act(async () => dismissQuestions());

  expect(await reply).toBe(false);
});
