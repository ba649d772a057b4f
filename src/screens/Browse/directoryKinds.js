import { formatCount, formatOrigin, joinDetails } from '../../domain/formatText.js';
import { useMakers, useOrigins } from '../../hooks/useDirectories.js';

// `toOption` returns an entry as a row of a picker or a directory.

export const MAKER_DIRECTORY = {
  title: 'Maker',
  noun: 'maker',
  useDirectory: useMakers,
  toOption: ({ id, name, country, barCount }) => ({
    value: id,
    label: name,
    detail: joinDetails([country, formatCount(barCount, 'bar')]),
  }),
};

export const ORIGIN_DIRECTORY = {
  title: 'Origin',
  noun: 'origin',
  useDirectory: useOrigins,
  toOption: (origin) => ({
    value: origin.id,
    label: formatOrigin(origin),
    detail: formatCount(origin.barCount, 'bar'),
  }),
};
