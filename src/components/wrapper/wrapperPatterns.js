/** Repeating tiles in wrapper units (a wrapper is 100 x 170), drawn as `stroke` or `fill` paths. */
export const WRAPPER_PATTERNS = [
  {
    name: 'scallops',
    width: 20,
    height: 20,
    stroke:
      'M0 10a10 10 0 0 1 20 0M4 10a6 6 0 0 1 12 0M-10 20a10 10 0 0 1 20 0a10 10 0 0 1 20 0M-6 20a6 6 0 0 1 12 0M14 20a6 6 0 0 1 12 0',
    strokeWidth: 0.9,
  },
  {
    name: 'pods',
    width: 25,
    height: 34,
    fill: 'M6.25 1.5q5.5 7 0 14q-5.5-7 0-14zM18.75 18.5q5.5 7 0 14q-5.5-7 0-14z',
  },
  {
    name: 'zigzag',
    width: 20,
    height: 13,
    stroke: 'M-10 3.5L0 9.5l10-6l10 6l10-6',
    strokeWidth: 2.4,
  },
  {
    name: 'quarters',
    width: 25,
    height: 25,
    fill: 'M0 12.5A12.5 12.5 0 0 1 12.5 0v12.5zM12.5 25A12.5 12.5 0 0 1 25 12.5V25z',
  },
  {
    name: 'waves',
    width: 25,
    height: 10,
    stroke: 'M-12.5 5q6.25 5 12.5 0t12.5 0t12.5 0t12.5 0',
    strokeWidth: 1.5,
  },
  {
    name: 'dots',
    width: 20,
    height: 20,
    fill: 'M2 5a3 3 0 1 0 6 0a3 3 0 1 0-6 0M13.5 15a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0',
  },
  {
    name: 'diamonds',
    width: 20,
    height: 28.4,
    stroke: 'M10 0l10 14.2l-10 14.2l-10-14.2zM10 8.5l4 5.7l-4 5.7l-4-5.7z',
    strokeWidth: 0.9,
  },
  {
    name: 'petals',
    width: 25,
    height: 25,
    fill: 'M12.5 12.5Q2 12 2 2q10 0 10.5 10.5Q13 2 23 2q0 10-10.5 10.5Q23 13 23 23q-10 0-10.5-10.5Q12 23 2 23q0-10 10.5-10.5z',
  },
  { name: 'ferns', width: 20, height: 10, stroke: 'M10 0v10M3 2l7 6l7-6', strokeWidth: 1.1 },
  {
    name: 'stars',
    width: 25,
    height: 25,
    fill: 'M6.25 .75q.8 4.7 5.5 5.5q-4.7 .8-5.5 5.5q-.8-4.7-5.5-5.5q4.7-.8 5.5-5.5zM17.25 18.750a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0',
  },
];
