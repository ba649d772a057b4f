import { Component } from 'react';

import { Screen } from './Screen.js';
import { StateMessage } from './StateMessage.js';

/** Replaces a crashed tree with a way to restart it. Stored data is untouched. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateMessage
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your saved ratings and notes are safe."
          action={{ label: 'Restart Nibnote', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
