import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from './ui';

interface ErrorBoundaryProps {
  onError: () => void;
  /** Runs before the children mount again, to discard data that may have caused the error. */
  onReset: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  private readonly resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          hint="Your follows, blocks and saved stories are safe."
          action={{ label: 'Try again', onPress: this.resetError }}
        />
      </Screen>
    );
  }
}
