import { Component, type ReactNode } from 'react';
import { resetAddress } from '@/services/links';
import { EmptyState } from './states';

/** Stands in for a screen that threw, where React would otherwise leave the app blank. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    globalThis.reportError?.(error);
  }

  private readonly restart = (): void => {
    resetAddress();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your marks and lists are safe."
        action={{ label: 'Back to the Hub', onPress: this.restart }}
      />
    );
  }
}
