import { readFile, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { HERMES_BINARY_DIRECTORY, REPOSITORY_DIRECTORY, resolvePackagePath } from '../paths';
import { runCommand } from '../runCommand';
import { isDevelopmentModule } from './developmentModules';
import { runReactNativeScript } from './runReactNativeScript';

/** Bundles the app and compiles it to Hermes bytecode, as a native release build does. */
export async function checkReleaseBundle(
	platform: 'android' | 'ios',
	outputDirectory: string,
): Promise<string> {
	const bundleFile = join(outputDirectory, `${platform}.bundle`);
	await runReactNativeScript('cli.js', [
		'bundle',
		`--platform=${platform}`,
		'--entry-file=index.js',
		'--dev=false',
		'--minify=false',
		`--bundle-output=${bundleFile}`,
		`--sourcemap-output=${bundleFile}.map`,
	]);

	const sourceMap: { sources: string[] } = JSON.parse(await readFile(`${bundleFile}.map`, 'utf8'));
	const developmentModules = sourceMap.sources
		.map((source) => relative(REPOSITORY_DIRECTORY, source))
		.filter(isDevelopmentModule);
	if (developmentModules.length > 0) {
		throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
	}

	const compiler = resolvePackagePath(
		'hermes-compiler',
		'hermesc',
		HERMES_BINARY_DIRECTORY,
		'hermesc',
	);
	await runCommand(compiler, ['-O', '-w', '-emit-binary', `-out=${bundleFile}.hbc`, bundleFile]);
	const megabytes = ((await stat(`${bundleFile}.hbc`)).size / 1e6).toFixed(1);
	return `${platform}: ${sourceMap.sources.length} modules, ${megabytes} MB of Hermes bytecode`;
}
