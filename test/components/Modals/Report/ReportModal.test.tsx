import {fireEvent, screen} from '@testing-library/react-native';
import ReportModal from '../../../../components/Modals/Report/ReportModal';
import {renderScreen} from '../../../support/renderScreen';
import {createTestServices} from '../../../support/testServices';

beforeEach(async () => {
  const route = {params: {targetType: 'comment', targetId: 'comment-1'}};
  renderScreen(<ReportModal route={route} />, await createTestServices());
});

test('a report needs a reason', async () => {
  fireEvent.press(screen.getByText('Send report'));

  expect(await screen.findByText('Choose a reason.')).toBeVisible();
});

test('"Something else" needs details', async () => {
  fireEvent.press(screen.getByText('Something else'));
  fireEvent.press(screen.getByText('Send report'));

  expect(await screen.findByText('Tell us what happened.')).toBeVisible();
});

test('a failed request keeps the details', async () => {
  fireEvent.press(screen.getByText('Hateful'));
  fireEvent.changeText(
    screen.getByLabelText('Details (optional)'),
    'The last line',
  );
  fireEvent.press(screen.getByText('Send report'));

  expect(await screen.findByText(/We couldn't reach/)).toBeVisible();
  expect(screen.getByDisplayValue('The last line')).toBeVisible();
});
