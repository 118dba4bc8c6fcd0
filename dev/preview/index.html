<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<link rel="icon" href="/src/dashboard/logo.svg" />
		<title>Hallvote preview</title>
	</head>
	<body>
		<script type="module" src="/src/dashboard/singlePhoneMain.tsx"></script>
	</body>
</html>
