import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraScannerView } from '../CameraScannerView';

jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }));

it('reports the text of a scanned code', () => {
	const onCodeScanned = jest.fn();
	render(<CameraScannerView isTorchOn={false} onCodeScanned={onCodeScanned} />);

	fireEvent(screen.root, 'readCode', { nativeEvent: { codeStringValue: 'hallvote://join/code' } });

	expect(onCodeScanned).toHaveBeenCalledWith('hallvote://join/code');
});
