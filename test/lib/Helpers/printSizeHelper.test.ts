import {getPrintSize} from '../../../lib/Helpers/printSizeHelper';

test('a print keeps the aspect ratio of its image', () => {
  expect(getPrintSize({width: 1536, height: 2048}, 200)).toEqual({
    width: 150,
    height: 200,
  });
});

test('a print of a panorama gets the minimum height', () => {
  expect(getPrintSize({width: 2000, height: 200}, 200)).toEqual({
    width: 200,
    height: 120,
  });
});
