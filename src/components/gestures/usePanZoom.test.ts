import { zoomAboutPoint } from './usePanZoom';

test('zoomAboutPoint keeps the content under the point in position', () => {
  expect(zoomAboutPoint({ x: 20, y: 0, scale: 2 }, { x: 100, y: 50 }, 4)).toEqual({
    x: -60,
    y: -50,
    scale: 4,
  });
});
