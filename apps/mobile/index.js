// The polyfills come first, because libraries read these globals while they load.
import './src/platform/polyfills';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPlatformServices } from './src/platform/createPlatformServices';

const services = createPlatformServices();

function Root() {
	return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
