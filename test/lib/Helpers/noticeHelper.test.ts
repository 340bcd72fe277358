import {getNoticeText} from '../../../lib/Helpers/noticeHelper';
import {ARTIST} from '../../support/drawingResponses';

const NOTICE = {actor: ARTIST, otherActorCount: 0, drawing: {title: 'Fern'}};

test.each([
  ['citrus_88 liked “Fern”', {type: 'drawing_liked'}],
  [
    'citrus_88 and 1 other liked “Fern”',
    {type: 'drawing_liked', otherActorCount: 1},
  ],
  [
    'citrus_88 commented on your drawing',
    {type: 'drawing_commented', drawing: {title: ''}},
  ],
  ['“Fern” was removed by an admin', {type: 'drawing_removed'}],
  ['Your comment was removed by an admin', {type: 'comment_removed'}],
  [
    "You won December's prize draw!",
    {type: 'prize_draw_won', month: '2026-12'},
  ],
])('writes: %s', (expectedText, overrides) => {
  const {subject, predicate} = getNoticeText({...NOTICE, ...overrides});

  expect(`${subject} ${predicate}`).toBe(expectedText);
});
