import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardAvoidingRoot } from './components/KeyboardAvoidingRoot';
import { AppNavigation } from './navigation/AppNavigation';
import { ConfirmationProvider } from './providers/ConfirmationProvider';
import { DeepLinkObserver } from './providers/DeepLinkObserver';
import { DoubleTapProvider } from './providers/DoubleTapProvider';
import { EngineLifecycle } from './providers/EngineLifecycle';
import { EngineProvider } from './providers/EngineProvider';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { LanguageProvider } from './providers/LanguageProvider';
import type { PlatformServices } from './providers/PlatformServices';
import { ServicesProvider } from './providers/ServicesProvider';
import { SnackbarProvider } from './providers/SnackbarProvider';
import { ThemeProvider } from './providers/ThemeProvider';

export function App({ services }: { services: PlatformServices }): ReactElement {
	return (
		<ServicesProvider services={services}>
			<SafeAreaProvider>
				<ThemeProvider>
					<LanguageProvider>
						<KeyboardAvoidingRoot>
							<DoubleTapProvider>
								<SnackbarProvider>
									<EngineProvider>
										<EngineLifecycle />
										<DeepLinkObserver />
										<ErrorBoundary>
											<ConfirmationProvider>
												<AppNavigation />
											</ConfirmationProvider>
										</ErrorBoundary>
									</EngineProvider>
								</SnackbarProvider>
							</DoubleTapProvider>
						</KeyboardAvoidingRoot>
					</LanguageProvider>
				</ThemeProvider>
			</SafeAreaProvider>
		</ServicesProvider>
	);
}
