:root {
	color-scheme: light dark;
	--background: light-dark(#e6ebf3, #070b11);
	--surface: light-dark(#ffffff, #161e2a);
	--outline: light-dark(#d3dae5, #2a3546);
	--text: light-dark(#14181f, #ebedf0);
	--secondary-text: light-dark(#565c66, #a9b4c3);
	--primary: light-dark(#145fc2, #8fc1ff);
	--on-primary: light-dark(#ffffff, #00284f);
}

* {
	box-sizing: border-box;
	margin: 0;
}

body {
	background: var(--background);
	color: var(--text);
	font: 13px/20px Inter;
	accent-color: var(--primary);
	-webkit-font-smoothing: antialiased;
}

#root {
	display: flex;
	align-items: start;
}

main {
	display: flex;
	flex: 1;
	flex-wrap: wrap;
	justify-content: center;
	gap: 32px;
	padding: 20px 16px;
}

h2 {
	font-size: 15px;
	font-weight: 600;
}

button,
select {
	color: inherit;
	font: inherit;
	font-weight: 600;
	cursor: pointer;
}

button {
	display: flex;
	align-items: center;
	justify-content: center;
	gap: 6px;
	border: 0;
	border-radius: 999px;

	&:hover {
		filter: brightness(1.1);
	}

	&:disabled {
		opacity: 0.6;
		cursor: progress;
	}
}
