import {fireEvent, screen} from '@testing-library/react-native';
import TodayScreen from '../../../../components/Screens/Today/TodayScreen';
import {renderScreen} from '../../../support/renderScreen';
import {createTestServices} from '../../../support/testServices';
import {buildToday} from '../../../support/todayResponses';
import {waitForQueries} from '../../../support/waiting';

async function renderToday(overrides = {}) {
  const services = await createTestServices({
    handlers: {'GET /me/today': () => buildToday(overrides)},
  });
  const rendered = renderScreen(<TodayScreen />, services);
  await screen.findByText('day streak');
  await waitForQueries(services);
  return rendered;
}

test('draws each day of the month once, in order', async () => {
  await renderToday();

  const dayNumbers = screen
    .getAllByLabelText(/ January, /)
    .map(cell => Number(cell.props['aria-label'].split(' ')[1]));

  expect(dayNumbers).toEqual(Array.from({length: 31}, (_, index) => index + 1));
});

test.each([
  ['Weekdays so far', {elapsedWeekdayCount: 0}, 0],
  ['Drawings this month', {monthPostCount: 46}, 100],
])(
  'keeps the bar "%s" within its range',
  async (label, overrides, expected) => {
    await renderToday(overrides);

    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({
      now: expected,
    });
  },
);

test('offers no month before the member joined', async () => {
  await renderToday({joinedOn: '2027-01-05'});

  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('opens the prize draw from its badge', async () => {
  const {onNavigate} = await renderToday();

  fireEvent.press(screen.getByText(/prize draw/));

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('PrizeDraw');
});
