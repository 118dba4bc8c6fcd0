/** Packages that are published only as ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
	'@exodus',
	'@noble',
	'uuid',
	'robust-predicates',
	'tinyqueue',
	'nanoevents',
];

module.exports = {
	testTimeout: 120_000,
	projects: [
		{
			displayName: 'node',
			testMatch: ['<rootDir>/{packages,dev,apps/cli}/**/__tests__/**/*.test.ts'],
			modulePathIgnorePatterns: ['<rootDir>/server'],
			transform: {
				'\\.[jt]s$': [
					'babel-jest',
					{
						presets: [
							['@babel/preset-env', { targets: { node: 'current' } }],
							'@babel/preset-typescript',
						],
					},
				],
			},
			transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
		},
		'<rootDir>/apps/mobile',
	],
};
