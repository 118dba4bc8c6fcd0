import { transformAsync } from '@babel/core';
import { build } from 'rolldown';

/** Hermes 0.12 has no classes or block scope, but these features work and are faster natively. */
const EXCLUDED_TRANSFORMS = [
	'transform-exponentiation-operator',
	'transform-for-of',
	'transform-regenerator',
	'transform-typeof-symbol',
];

/** Returns `entryFile` and its imports as one script. Packages resolve as they do in Metro. */
export async function bundleForHermes(entryFile: string): Promise<string> {
	const bundle = await build({
		input: entryFile,
		write: false,
		resolve: {
			conditionNames: ['react-native', 'import', 'default'],
			mainFields: ['react-native', 'browser', 'main'],
			aliasFields: [['react-native'], ['browser']],
		},
		output: { format: 'iife', codeSplitting: false, strict: true },
	});
	const result = await transformAsync(bundle.output[0].code, {
		configFile: false,
		compact: false,
		sourceType: 'script',
		presets: [['@babel/preset-env', { targets: 'ie 11', exclude: EXCLUDED_TRANSFORMS }]],
	});
	if (!result?.code) throw new Error(`Babel returned no code for ${entryFile}`);
	return result.code;
}
