import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../ErrorBoundary.js';

describe('ErrorBoundary', () => {
  it('renders its children again after Restart', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const readText = jest.fn(() => {
      throw new Error('Render failed');
    });
    const Child = () => <Text>{readText()}</Text>;
    render(
      <ErrorBoundary onError={() => readText.mockReturnValue('Recovered')}>
        <Child />
      </ErrorBoundary>,
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Restart Nibnote' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
