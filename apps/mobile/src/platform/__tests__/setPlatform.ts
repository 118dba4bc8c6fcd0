import { Platform } from 'react-native';

export function setPlatform(name: 'android' | 'ios', version = 34) {
	Object.defineProperties(Platform, {
		OS: { value: name, configurable: true },
		Version: { value: version, configurable: true },
	});
}

beforeEach(() => setPlatform('ios'));
