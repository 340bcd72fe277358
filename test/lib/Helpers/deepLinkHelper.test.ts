import {APP_LINKS, parseDeepLink} from '../../../lib/Helpers/deepLinkHelper';

test.each([
  ['sketchtally://u/Moss_Ink', {type: 'gallery', handle: 'Moss_Ink'}],
  [
    'SKETCHTALLY://U/moss_ink/?source=share',
    {type: 'gallery', handle: 'moss_ink'},
  ],
  ['sketchtally://d/0A1-b2', {type: 'drawing', drawingId: '0a1-b2'}],
  [APP_LINKS.post, {type: 'post'}],
])('%s names a screen', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});

test.each([
  '',
  'sketchtally://',
  'sketchtally://u/',
  'sketchtally://admin',
  'other://u/moss_ink',
])('%j names no screen', url => {
  expect(parseDeepLink(url)).toBeNull();
});
