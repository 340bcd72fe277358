import {getOffsetShowingInput} from '../../../lib/Helpers/scrollHelper';

const INPUT = {top: 400, height: 50};

test.each([
  ['stays for a visible input', {top: 300, height: 300}, 300],
  ['shows the error of an input below', {top: 0, height: 300}, 202],
  ['shows the label of an input above', {top: 500, height: 300}, 372],
  ['prefers the error in a short viewport', {top: 500, height: 100}, 402],
])('the offset %s', (_name, viewport, expectedOffset) => {
  expect(getOffsetShowingInput(INPUT, viewport, 1)).toBe(expectedOffset);
});

test('large text gets more room for the error', () => {
  expect(getOffsetShowingInput(INPUT, {top: 0, height: 300}, 2)).toBe(254);
});
