<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<link rel="icon" href="/src/dashboard/logo.svg" />
		<title>Hallvote: headless phones for tests</title>
	</head>
	<body>
		<script type="module" src="/src/headless/main.ts"></script>
	</body>
</html>
