/** The app's mark: a cosmos of eight notched petals on a 100-unit square. The icons are drawn from it too. */
export const COSMOS = {
  petal: 'M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z',
  angles: [12, 57, 102, 147, 192, 237, 282, 327],
  heartRadius: 8,
};
