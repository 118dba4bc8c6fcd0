import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries such as react-native-svg publish their browser implementation as `.web.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Without Vite's default `jsnext:main`, which would load moment and its locales as two copies.
const mainFields = ['browser', 'module'];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;
// Optional native modules that libraries require inside a `try` block.
const external = ['react-native-linear-gradient', 'expo-linear-gradient'];

const pageNames = ['index', 'devices', 'phone', 'headless'];

export default defineConfig(({ mode }) => ({
	appType: 'mpa',
	plugins: [react()],
	define: { global: 'globalThis', __DEV__: mode === 'development' },
	resolve: { alias: { 'react-native': 'react-native-web' }, extensions, mainFields },
	optimizeDeps: { rolldownOptions: { external, moduleTypes, resolve: { extensions } } },
	worker: { format: 'es' },
	build: {
		minify: false,
		reportCompressedSize: false,
		rolldownOptions: {
			external,
			moduleTypes,
			input: pageNames.map((name) => `${import.meta.dirname}/${name}.html`),
		},
	},
}));
