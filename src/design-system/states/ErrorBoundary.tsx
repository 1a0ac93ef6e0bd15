import { Component, type ReactNode } from 'react';
import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

/** Replaces children with an error screen when they throw during render. Retry mounts them again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          text="This screen couldn't be shown. Try it again."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
