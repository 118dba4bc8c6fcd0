.phone-panel {
	--scale: 0.76;
	display: grid;
	grid-template-columns: min-content;
	align-items: start;
	gap: 12px;

	@media (width < 1340px) {
		--scale: 0.7;
	}

	@media (width > 1680px) and (height > 1040px) {
		--scale: 1;
	}

	&:only-child {
		--scale: 0.9;
		grid-template: auto 1fr / auto 310px;
		column-gap: 32px;

		.phone-frame {
			grid-row: 1 / 3;
		}
	}

	header {
		display: flex;
		align-items: center;
		gap: 6px;
		padding: 0 6px;
	}

	h2 {
		flex: 1;
	}

	button {
		min-width: 32px;
		height: 32px;
		padding: 0;
		background: var(--surface);
		box-shadow: inset 0 0 0 1px var(--outline);
		color: var(--secondary-text);

		&[aria-pressed='true'] {
			background: var(--primary);
			box-shadow: none;
			color: var(--on-primary);
		}
	}
}

.phone-frame {
	box-sizing: content-box;
	position: relative;
	display: grid;
	place-items: center;
	width: calc(390px * var(--scale));
	height: calc(844px * var(--scale));
	overflow: clip;
	border: 7px solid light-dark(#14181f, #39455a);
	border-radius: calc(52px * var(--scale));
	background: var(--surface) url('./logo.svg') center / 64px no-repeat;
	box-shadow: 0 12px 32px rgb(10 35 71 / 18%);

	progress {
		margin-top: 128px;
	}

	iframe {
		color-scheme: normal;
		position: absolute;
		top: 0;
		left: 0;
		width: 390px;
		height: 844px;
		border: 0;
		transform: scale(var(--scale));
		transform-origin: top left;
	}
}

.phone-settings {
	padding: 2px 14px;
	border: 1px solid var(--outline);
	border-radius: 16px;
	background: var(--surface);
}

.setting {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 8px;
	min-height: 38px;
	color: var(--secondary-text);
	white-space: nowrap;

	& + & {
		border-top: 1px solid var(--outline);
	}

	button {
		height: 26px;
		padding: 0 10px;
	}

	select {
		border: 0;
		background: var(--surface);
		color: var(--primary);
		field-sizing: content;
	}
}

.range-toggles {
	display: flex;
	flex-wrap: wrap;
	justify-content: end;
	gap: 4px;
	padding: 6px 0;
}
