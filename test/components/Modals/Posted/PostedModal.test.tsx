import {screen} from '@testing-library/react-native';
import PostedModal from '../../../../components/Modals/Posted/PostedModal';
import {buildChallenge} from '../../../support/challengeResponses';
import {buildDrawing} from '../../../support/drawingResponses';
import {renderScreen} from '../../../support/renderScreen';
import {createTestServices} from '../../../support/testServices';
import {buildToday} from '../../../support/todayResponses';

const CHALLENGE = buildChallenge({id: 'hands', progress: 4, target: 10});
const CHALLENGE_ONLY_RESULT = buildDrawing({
  themeMonth: null,
  currentStreak: 2,
  earnedAchievements: [],
  completedChallenges: [],
  skippedChallengeIds: [],
});

async function renderModal(overrides = {}) {
  const services = await createTestServices({
    handlers: {
      'GET /me/today': () => buildToday(),
      'GET /challenges/hands': () => CHALLENGE,
    },
  });
  const result = {...CHALLENGE_ONLY_RESULT, ...overrides};
  const params = {result, challengeIds: [CHALLENGE.id]};
  renderScreen(<PostedModal route={{params}} />, services);
  await screen.findByText(/today's theme is still open/);
}

test('does not celebrate the streak for a challenge-only drawing', async () => {
  await renderModal();

  expect(screen.queryByText('day streak')).toBeNull();
});

test('shows the progress of a challenge that took the drawing', async () => {
  await renderModal();

  expect(await screen.findByText('4 of 10 drawings')).toBeOnTheScreen();
});

test('celebrates a completed challenge', async () => {
  await renderModal({completedChallenges: [CHALLENGE]});

  expect(screen.getByText('You finished it')).toBeOnTheScreen();
});

test('reports a skipped challenge', async () => {
  await renderModal({skippedChallengeIds: [CHALLENGE.id]});

  expect(screen.getByText('Not counted for')).toBeOnTheScreen();
});

test('names a new achievement', async () => {
  await renderModal({
    earnedAchievements: [{code: 'first_drawing', name: 'First drawing'}],
  });

  expect(screen.getByText('First drawing')).toBeOnTheScreen();
});
