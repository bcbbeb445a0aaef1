import { createScrollController } from './scroll-controller';

function createMountedController() {
  const controller = createScrollController();
  const scrollTo = jest.fn();
  const resizeViewport = (height) => controller.scrollViewProps.onLayout({ nativeEvent: { layout: { height } } });
  controller.scrollViewProps.ref({ scrollTo });
  controller.setFieldLayout('loadKva', { y: 300, height: 100 });
  resizeViewport(500);
  return { controller, scrollTo, resizeViewport };
}

test('focusing a visible field does not scroll', () => {
  const { controller, scrollTo } = createMountedController();
  controller.focusField('loadKva');
  expect(scrollTo).not.toHaveBeenCalled();
});

test.each([
  [150, 250],
  [80, 300],
])('a keyboard that leaves a height of %d scrolls to %d', (viewportHeight, y) => {
  const { controller, scrollTo, resizeViewport } = createMountedController();
  controller.focusField('loadKva');
  resizeViewport(viewportHeight);
  expect(scrollTo).toHaveBeenCalledWith({ y, animated: false });
});

test('a blurred field is no longer kept in view', () => {
  const { controller, scrollTo, resizeViewport } = createMountedController();
  controller.focusField('loadKva');
  controller.blurField('loadKva');
  resizeViewport(150);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('a scroll counts as recent for the duration of a tap', () => {
  jest.useFakeTimers();
  const { controller } = createMountedController();
  controller.scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y: 40 } } });
  jest.advanceTimersByTime(200);
  expect(controller.hasScrolledRecently()).toBe(true);
  jest.advanceTimersByTime(400);
  expect(controller.hasScrolledRecently()).toBe(false);
});
