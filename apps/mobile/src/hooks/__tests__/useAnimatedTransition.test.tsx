import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { useAnimatedTransition } from '../useAnimatedTransition';

async function recordTransition(isReduceMotionEnabled) {
	jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduceMotionEnabled);
	const { result, rerender } = renderHook(useAnimatedTransition, {
		initialProps: 0,
		wrapper: ThemeProvider,
	});
	await act(() => jest.advanceTimersByTimeAsync(0));
	const values = [];
	result.current.addListener(({ value }) => values.push(value));
	rerender(1);
	await act(() => jest.advanceTimersByTimeAsync(1_000));
	return values;
}

describe('useAnimatedTransition', () => {
	it('passes through intermediate values to the target', async () => {
		const values = await recordTransition(false);

		expect(values[0]).toBeLessThan(1);
		expect(values.at(-1)).toBe(1);
	});

	it('jumps to the target with Reduce Motion', async () => {
		expect(await recordTransition(true)).toEqual([1]);
	});
});
