import { Component } from 'react';
import { Blank } from './States';

/** Keeps a fault in one screen from taking the whole app down. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Blank
        icon="error-outline"
        title="This screen ran into a problem"
        hint="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
