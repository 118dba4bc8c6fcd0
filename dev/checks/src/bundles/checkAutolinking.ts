import { runReactNativeScript } from './runReactNativeScript';

const PERIPHERAL_PACKAGE_NAME = '@hallvote/ble-peripheral';

interface AutolinkingConfig {
	dependencies: Record<string, { platforms: Record<'android' | 'ios', object | null> }>;
}

/** Checks that every native package, ours included, is linked on both platforms. */
export async function checkAutolinking(): Promise<string> {
	const config: AutolinkingConfig = JSON.parse(await runReactNativeScript('cli.js', ['config']));
	const packageNames = new Set([PERIPHERAL_PACKAGE_NAME, ...Object.keys(config.dependencies)]);
	for (const packageName of packageNames) {
		const platforms = config.dependencies[packageName]?.platforms;
		if (!platforms?.android || !platforms.ios) {
			throw new Error(`${packageName} is not autolinked on both Android and iOS`);
		}
	}
	return `autolinking: ${packageNames.size} native packages on both platforms`;
}
