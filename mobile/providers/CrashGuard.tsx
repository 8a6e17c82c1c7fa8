import { Component, type ReactNode } from 'react';

import { Breakdown } from '@/components/core/Breakdown';

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <Breakdown
        body="Your swims, and any race under way, are safe on this phone."
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
