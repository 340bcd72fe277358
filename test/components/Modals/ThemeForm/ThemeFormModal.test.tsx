import {fireEvent, screen} from '@testing-library/react-native';
import ThemeFormModal from '../../../../components/Modals/ThemeForm/ThemeFormModal';
import {createErrorResponse} from '../../../support/fakeServer';
import {renderScreen} from '../../../support/renderScreen';
import {createTestServices} from '../../../support/testServices';

async function renderThemeForm(handlers = {}) {
  const services = await createTestServices({
    handlers: {
      'GET /admin/themes': () => ({items: [], nextCursor: null}),
      ...handlers,
    },
  });
  renderScreen(<ThemeFormModal route={{}} />, services);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Night lights');
  fireEvent.changeText(screen.getByLabelText('Prompt'), 'Lamps and stars.');
  return services;
}

test('the banner previews the typed title', async () => {
  await renderThemeForm();

  expect(await screen.findByText('Night lights')).toBeVisible();
});

test('ideas that the server refuses are explained at their field', async () => {
  await renderThemeForm({
    'POST /admin/themes': () => createErrorResponse(422, 'validation_failed'),
  });

  fireEvent.press(screen.getByText('Save theme'));

  expect(await screen.findByText(/Use up to 31 ideas/)).toBeVisible();
});

test('typed text survives denied photo access', async () => {
  const {adapters} = await renderThemeForm();
  adapters.images.pickImage.mockResolvedValue({status: 'denied'});
  fireEvent.press(screen.getByText('Add a cover'));
  fireEvent.press(screen.getByText('Pick from library'));
  await screen.findByText('Open settings');

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByDisplayValue('Night lights')).toBeVisible();
});
