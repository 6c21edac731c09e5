import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Component, type ReactNode } from 'react';
import { ActionButton } from '../components/ActionButton';
import { EmptyState } from '../components/EmptyState';
import { ScreenLayout } from '../components/ScreenLayout';

interface CrashBoundaryProps {
  children: ReactNode;
  onCrash(): void;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    this.props.onCrash();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <ScreenLayout>
        <EmptyState
          icon={RotateCcw}
          title="Something went wrong"
          message="Your log and products are safe on this phone."
        >
          <ActionButton
            label="Restart Porelight"
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </ScreenLayout>
    );
  }
}
