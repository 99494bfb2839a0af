import { Component } from 'react';

import { FailureView } from './FailureView';

export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <FailureView onRetry={() => this.setState({ crashed: false })} />;
  }
}
