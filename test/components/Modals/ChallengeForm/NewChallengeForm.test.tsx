import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import NewChallengeForm from '../../../../components/Modals/ChallengeForm/NewChallengeForm';
import {buildChallenge} from '../../../support/challengeResponses';
import {renderScreen} from '../../../support/renderScreen';
import {createTestServices} from '../../../support/testServices';

async function renderForm(
  handlers = {'POST /challenges': () => buildChallenge()},
) {
  const services = await createTestServices({handlers});
  const onSaved = jest.fn();
  renderScreen(<NewChallengeForm onSaved={onSaved} />, services);

  /** Submits the form and returns the request's body. */
  return async function submitForm() {
    await pressControl('button', 'Start challenge');
    await waitFor(() => expect(onSaved).toHaveBeenCalled());
    return services.server.getRequests('POST /challenges')[0].json();
  };
}

function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, {name}));
}

test('a template fills in the whole challenge', async () => {
  const submitForm = await renderForm();

  await pressControl('radio', '31-day ink');

  expect(await submitForm()).toEqual({
    name: '31-day ink',
    type: 'daily',
    target: 31,
    startDate: '2027-01-13',
    endDate: '2027-02-12',
    clientRequestId: expect.any(String),
  });
});

test('choosing a template keeps a typed name', async () => {
  const submitForm = await renderForm();
  await userEvent.paste(screen.getByLabelText('Name'), 'Inky birds');

  await pressControl('radio', '31-day ink');

  expect(await submitForm()).toMatchObject({name: 'Inky birds', target: 31});
});

test('a later start date moves the end date along', async () => {
  const submitForm = await renderForm();
  await pressControl('radio', '31-day ink');

  await pressControl('button', /Start date/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2027-10-01');

  expect(await submitForm()).toMatchObject({
    startDate: '2027-10-01',
    endDate: '2027-10-31',
  });
});

test.each([
  ['Clear start date', 'startDate'],
  ['Clear end date', 'endDate'],
])('"%s" sends a null %s', async (buttonName, fieldName) => {
  const submitForm = await renderForm();
  await pressControl('radio', '31-day ink');

  await pressControl('button', buttonName);

  expect(await submitForm()).toMatchObject({[fieldName]: null});
});

test.each([
  ['Name', ' ', 'Give your challenge a name.'],
  ['Name', '🎨'.repeat(41), 'Too long by 1 character.'],
  ['Target', '1001', 'Enter a whole number from 1 to 1000.'],
])('%s "%s" shows its error', async (label, text, expectedMessage) => {
  await renderForm();
  await userEvent.paste(screen.getByLabelText(label), text);

  await pressControl('button', 'Start challenge');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  await renderForm({});
  await userEvent.paste(screen.getByLabelText('Name'), 'Inky birds');

  await pressControl('button', 'Start challenge');

  await screen.findByText(/couldn't reach Sketchtally/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Inky birds');
});
