import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'rolldown';

/** Hermes 0.12 has no classes or block scope, but these features work and are faster natively. */
const EXCLUDED_TRANSFORMS = [
	'transform-exponentiation-operator',
	'transform-for-of',
	'transform-regenerator',
	'transform-typeof-symbol',
];

// Babel takes several times longer on one bundle than on its modules separately.
const babelPlugin: Plugin = {
	name: 'babel',
	transform: {
		filter: { id: /\.[cm]?[jt]s$/ },
		async handler(code, filename) {
			const result = await transformAsync(code, {
				filename,
				babelrc: false,
				configFile: false,
				compact: false,
				sourceType: 'unambiguous',
				presets: [
					['@babel/preset-env', { targets: 'ie 11', modules: false, exclude: EXCLUDED_TRANSFORMS }],
					'@babel/preset-typescript',
				],
			});
			return { code: result?.code ?? '', moduleType: 'js' };
		},
	},
};

/** Returns `entryFile` and its imports as one script. Packages resolve as they do in Metro. */
export async function bundleForHermes(entryFile: string): Promise<string> {
	const bundle = await build({
		input: entryFile,
		write: false,
		plugins: [babelPlugin],
		checks: { bundlerTimings: false },
		moduleTypes: { '.ttf': 'base64' },
		resolve: {
			conditionNames: ['react-native', 'import', 'default'],
			mainFields: ['react-native', 'browser', 'main'],
			aliasFields: [['react-native'], ['browser']],
		},
		output: { format: 'iife', codeSplitting: false, strict: true },
	});
	return bundle.output[0].code;
}
