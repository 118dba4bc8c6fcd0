import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

// react-native-web has no system text size: it reports a `fontScale` of 1, and ignores the props
// `allowFontScaling` and `maxFontSizeMultiplier`. This module emulates all three for screenshots.

interface Fiber {
	memoizedProps: TextProps | null;
	return: Fiber | null;
}

let fontScale = 1;
const styleSheet = new CSSStyleSheet();
document.adoptedStyleSheets.push(styleSheet);

const getUnscaledDimensions = Dimensions.get;
// `useWindowDimensions` requires the same object until a value changes.
let scaledSizes = new WeakMap<ScaledSize, ScaledSize>();
Dimensions.get = (name) => {
	const size = getUnscaledDimensions(name);
	const scaledSize = scaledSizes.get(size) ?? { ...size, fontScale };
	scaledSizes.set(size, scaledSize);
	return scaledSize;
};

const addUnscaledListener = Dimensions.addEventListener;
const fontScaleListeners = new Set<() => void>();
Dimensions.addEventListener = (type, handler) => {
	const notifyHandler = (): void =>
		handler({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
	const subscription = addUnscaledListener(type, notifyHandler);
	const removeUnscaledListener = subscription.remove;
	fontScaleListeners.add(notifyHandler);
	subscription.remove = () => {
		fontScaleListeners.delete(notifyHandler);
		removeUnscaledListener();
	};
	return subscription;
};

/** The two props never reach the DOM, so they are read from the nearest React ancestor. */
function getMaxFontScale(element: Element): number {
	const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
	for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
		if (fiber.memoizedProps?.allowFontScaling === false) return 1;
		if (fiber.memoizedProps?.maxFontSizeMultiplier)
			return fiber.memoizedProps.maxFontSizeMultiplier;
	}
	return Infinity;
}

function scaleTextElements(): void {
	styleSheet.replaceSync('');
	if (fontScale === 1) return;
	const elements = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span');
	const rules = Array.from(elements, (element, index) => {
		const scale = Math.min(fontScale, getMaxFontScale(element));
		const { fontSize, lineHeight } = getComputedStyle(element);
		element.dataset.textIndex = String(index);
		return `[data-text-index='${index}'] {
			font-size: calc(${fontSize} * ${scale}) !important;
			line-height: calc(${lineHeight} * ${scale}) !important;
		}`;
	});
	styleSheet.replaceSync(rules.join('\n'));
}

const observer = new MutationObserver(scaleTextElements);

export function setFontScale(newFontScale: number): void {
	if (newFontScale === fontScale) return;
	fontScale = newFontScale;
	scaledSizes = new WeakMap();
	fontScaleListeners.forEach((notifyHandler) => notifyHandler());
	scaleTextElements();
	if (fontScale === 1) observer.disconnect();
	else observer.observe(document.body, { childList: true, subtree: true });
}
