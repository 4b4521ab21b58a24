import { Component, type ComponentType, type ReactNode } from 'react';

export type ErrorFallbackProps = { error: Error; onRetry(): void };

type ErrorBoundaryProps = {
  fallback: ComponentType<ErrorFallbackProps>;
  onError(error: Error): void;
  children: ReactNode;
};

type ErrorBoundaryState = { error: Error | null };

export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { fallback: Fallback, children } = this.props;
    const { error } = this.state;
    return error ? (
      <Fallback error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      children
    );
  }
}
