html,
body,
#root {
	height: 100%;
	margin: 0;
	overflow: hidden;
	-webkit-font-smoothing: antialiased;
}

#root {
	display: flex;
	flex-direction: column;
}

.waiting-for-lock::after {
	content: 'This phone is running in another tab.';
	position: fixed;
	inset: 60% 0 auto;
	color: gray;
	font: 16px Inter;
	text-align: center;
	/* A free lock is granted well within this delay. */
	animation: stay-hidden 1s step-start;
}

@keyframes stay-hidden {
	to {
		opacity: 0;
	}
}

* {
	scrollbar-width: none;
}

input,
textarea {
	outline: none;
}

textarea {
	field-sizing: content;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > [style*='safe-area-inset'] {
	padding: 47px 0 34px !important;

	@media (orientation: landscape) {
		padding: 0 47px 21px !important;
	}
}

/* react-native-web ignores StatusBar, so the bars take the opposite of the brightness behind them. */
.status-bar,
.home-indicator {
	position: fixed;
	z-index: 1;
	backdrop-filter: grayscale(1) contrast(100) invert(1);
	pointer-events: none;
}

.status-bar {
	inset: 0 0 auto;
	display: flex;
	align-items: center;
	gap: 5px;
	height: 50px;
	padding: 0 26px 0 34px;
	color: transparent;
	font: 600 15px Inter;
	-webkit-mask: linear-gradient(black, black) text;

	time {
		flex: 1;
	}

	@media (orientation: landscape) {
		display: none;
	}
}

.home-indicator {
	inset: auto calc(50% - 67px) 8px;
	height: 5px;
	border-radius: 3px;
}

.camera,
.map {
	position: absolute;
	width: 100%;
	height: 100%;
}

.camera {
	display: grid;
	place-items: center;
	background: #56637a;

	&[data-torch='true'] {
		background: #8793a8;
	}

	img {
		width: 160px;
		padding: 20px;
		border-radius: 8px;
		background: white;
		transform: translateY(-24px) rotate(-5deg);
	}
}

.system-dialog {
	width: 270px;
	padding: 0;
	border: 0;
	border-radius: 14px;
	color-scheme: light dark;
	font: 500 15px/21px Inter;
	text-align: center;
	overflow-wrap: anywhere;

	&::backdrop {
		background: rgb(0 0 0 / 35%);
	}

	p {
		margin: 20px 16px;
	}

	button {
		width: 50%;
		height: 46px;
		border: 0;
		border-top: 1px solid rgb(128 128 128 / 30%);
		background: none;
		color: light-dark(#145fc2, #8fc1ff);
		font: inherit;
		cursor: pointer;
	}
}
