import { getPageStep } from './get-page-step';

test.each([
  { name: 'a long drag to the left advances', overflowX: -150, velocityX: 0, isZoomed: false, expected: 1 },
  { name: 'a long drag to the right goes back', overflowX: 150, velocityX: 0, isZoomed: false, expected: -1 },
  { name: 'a short, slow drag stays', overflowX: -40, velocityX: -50, isZoomed: false, expected: 0 },
  { name: 'a short, fast swipe advances', overflowX: -40, velocityX: -900, isZoomed: false, expected: 1 },
  { name: 'a drag that reverses at speed stays', overflowX: -150, velocityX: 2000, isZoomed: false, expected: 0 },
  { name: 'a fast pan to the edge while zoomed stays', overflowX: -40, velocityX: -2000, isZoomed: true, expected: 0 },
  {
    name: 'a long drag past the edge while zoomed advances',
    overflowX: -150,
    velocityX: 0,
    isZoomed: true,
    expected: 1,
  },
])('$name', ({ overflowX, velocityX, isZoomed, expected }) => {
  expect(getPageStep({ overflowX, velocityX, isZoomed, pageWidth: 390 })).toBe(expected);
});
