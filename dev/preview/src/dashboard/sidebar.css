.sidebar {
	--accent: #7df0c0;
	position: sticky;
	top: 0;
	display: flex;
	flex: 0 0 272px;
	flex-direction: column;
	gap: 20px;
	height: 100vh;
	padding: 24px;
	overflow-y: auto;
	background: #0a2347;
	color: #b9d1f3;

	header,
	h2,
	a {
		display: flex;
		align-items: center;
		gap: 12px;
		color: white;
		text-decoration: none;
	}

	img {
		width: 44px;
	}

	h1 {
		font-size: 22px;
		letter-spacing: -0.4px;
		line-height: 24px;
	}

	small {
		display: block;
		color: #b9d1f3;
		font: 13px/20px Inter;
		letter-spacing: 0;
	}

	section,
	nav {
		display: grid;
		gap: 10px;
		padding-top: 20px;
		border-top: 1px solid #1d3d6b;
	}

	nav {
		margin-top: auto;
	}

	ol {
		display: grid;
		gap: 6px;
		padding-left: 18px;
	}

	output,
	li::marker {
		margin-left: auto;
		color: var(--accent);
		font-weight: 700;
	}

	button {
		min-height: 36px;
		background: #1d3d6b;
		color: white;
	}

	.primary {
		min-height: 46px;
		background: var(--accent);
		color: #06382a;
		font-size: 14px;
	}

	.voter-buttons {
		display: grid;
		grid-template-columns: repeat(3, 1fr);
		gap: 6px;
	}

	[role='alert'] {
		color: #ffc94d;
	}
}
