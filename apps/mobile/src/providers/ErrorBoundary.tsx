import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from '../screens/startup/RecoveryScreen';

interface ErrorBoundaryState {
	hasError: boolean;
}

/** Sits below the engine and the store, so a crashed screen loses neither. React logs the error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
	override state: ErrorBoundaryState = { hasError: false };

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasError: true };
	}

	override render(): ReactNode {
		if (!this.state.hasError) return this.props.children;
		return <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />;
	}
}
