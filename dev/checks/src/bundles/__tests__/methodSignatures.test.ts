import {
	assertImplemented,
	listJavaAbstractMethods,
	listKotlinOverrides,
	listObjectiveCMethods,
} from '../methodSignatures';

const JAVA_METHODS = listJavaAbstractMethods(
	'public abstract void send(String centralId, double count, Promise promise);',
);
const PROTOCOL_METHODS = listObjectiveCMethods(
	'- (void)send:(NSString *)centralId\n       count:(double)count;',
);

it('accepts a Kotlin override with the generated parameter types', () => {
	const overrides = listKotlinOverrides(
		'override fun send(\n centralId: String,\n count: Double,\n promise: Promise,\n) {}',
	);

	expect(() => assertImplemented('Kotlin', JAVA_METHODS, overrides)).not.toThrow();
});

it('rejects a Kotlin override with a different parameter type', () => {
	const overrides = listKotlinOverrides(
		'override fun send(centralId: String, count: Int, promise: Promise) {}',
	);

	expect(() => assertImplemented('Kotlin', JAVA_METHODS, overrides)).toThrow(
		'send(string, double, promise)',
	);
});

it('accepts an Objective-C method that is wrapped differently', () => {
	const methods = listObjectiveCMethods(
		'- (void)send:(NSString *)centralId count:(double)count\n{',
	);

	expect(() => assertImplemented('Objective-C++', PROTOCOL_METHODS, methods)).not.toThrow();
});

it('rejects an Objective-C method with a different selector', () => {
	const methods = listObjectiveCMethods(
		'- (void)send:(NSString *)centralId total:(double)count\n{',
	);

	expect(() => assertImplemented('Objective-C++', PROTOCOL_METHODS, methods)).toThrow('count:');
});

it('rejects an empty generated interface', () => {
	expect(() => assertImplemented('Kotlin', [], [])).toThrow('no method');
});
