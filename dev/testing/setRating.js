import { fireEvent, screen } from '@testing-library/react-native';

import { RATING_STEP } from '../../functions/shared/schemas/journalSchemas.js';

/** Sets the stars of the open rating sheet as a screen reader does, one step at a time. */
export async function setRating(rating) {
  const stars = await screen.findByRole('adjustable', { name: 'Rating' });
  const adjust = (actionName) =>
    fireEvent(stars, 'accessibilityAction', { nativeEvent: { actionName } });

  if (stars.props['aria-valuetext'] === 'Not rated') adjust('increment');
  const initialRating = Number.parseFloat(stars.props['aria-valuetext']);
  const stepCount = Math.abs(rating - initialRating) / RATING_STEP;
  for (let index = 0; index < stepCount; index += 1) {
    adjust(rating > initialRating ? 'increment' : 'decrement');
  }
}
