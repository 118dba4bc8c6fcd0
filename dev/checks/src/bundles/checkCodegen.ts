import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../paths';
import {
	assertImplemented,
	listJavaAbstractMethods,
	listKotlinOverrides,
	listObjectiveCMethods,
} from './methodSignatures';
import { runReactNativeScript } from './runReactNativeScript';

const MODULE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'packages/ble-peripheral');

async function readFileByName(directory: string, fileName: string): Promise<string> {
	const paths = await readdir(directory, { recursive: true });
	const path = paths.find((candidate) => basename(candidate) === fileName);
	if (!path) throw new Error(`${directory} contains no ${fileName}`);
	return readFile(join(directory, path), 'utf8');
}

/** Returns the directory of the generated code. */
async function runCodegen(platform: 'android' | 'ios', outputDirectory: string): Promise<string> {
	const directory = join(outputDirectory, `codegen-${platform}`);
	await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
		'--path=.',
		`--targetPlatform=${platform}`,
		`--outputPath=${directory}`,
		'--forceOutputPath',
	]);
	return directory;
}

/** Runs codegen for every native package, and compares our module with its generated interfaces. */
export async function checkCodegen(outputDirectory: string): Promise<string> {
	const androidDirectory = await runCodegen('android', outputDirectory);
	const javaClass = await readFileByName(androidDirectory, 'NativeBlePeripheralSpec.java');
	const kotlinClass = await readFileByName(MODULE_DIRECTORY, 'BlePeripheralModule.kt');
	const javaMethods = listJavaAbstractMethods(javaClass);
	assertImplemented('Kotlin', javaMethods, listKotlinOverrides(kotlinClass));

	const iosDirectory = await runCodegen('ios', outputDirectory);
	const header = await readFileByName(iosDirectory, 'BlePeripheralSpec.h');
	const protocol = /@protocol.*?@end/s.exec(header)?.[0] ?? '';
	const objectiveCClass = await readFileByName(MODULE_DIRECTORY, 'HVBlePeripheralModule.mm');
	assertImplemented(
		'Objective-C++',
		listObjectiveCMethods(protocol),
		listObjectiveCMethods(objectiveCClass),
	);
	return `codegen: Kotlin and Objective-C++ declare all ${javaMethods.length} methods of BlePeripheral`;
}
