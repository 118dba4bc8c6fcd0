import { execa } from 'execa';
import waitUntil from 'p-wait-for';
import { type Service, StartupError } from './Service';
import { formatLoopbackUrl } from './settings';

const READINESS_POLL_INTERVAL_MS = 200;
const READINESS_TIMEOUT_MS = 120_000;

interface ServerProcessOptions {
	/** Prefixes each line of output. */
	name: string;
	command: [file: string, ...commandArguments: string[]];
	workingDirectory?: string;
	environment?: Record<string, string>;
	port: number;
	/** Answers 200 once the server is ready. */
	readinessPath: string;
}

async function isResponding(url: string): Promise<boolean> {
	const response = await fetch(url).catch(() => undefined);
	return response?.ok ?? false;
}

/** Resolves once the server is ready. The process is also killed if this one exits. */
export async function startServerProcess(options: ServerProcessOptions): Promise<Service> {
	const { name, port } = options;
	const [file, ...commandArguments] = options.command;

	function* prefixLine(line: unknown): Generator<string> {
		yield `[${name}] ${line}`;
	}

	const subprocess = execa(file, commandArguments, {
		cwd: options.workingDirectory,
		env: options.environment,
		preferLocal: true,
		stdin: 'ignore',
		stdout: [prefixLine, 'inherit'],
		stderr: [prefixLine, 'inherit'],
		buffer: false,
		reject: false,
	});
	let hasExited = false;
	void subprocess.then(() => (hasExited = true));

	async function stopServer(): Promise<void> {
		subprocess.kill();
		await subprocess;
	}

	const readinessUrl = formatLoopbackUrl(port) + options.readinessPath;
	try {
		await waitUntil(() => hasExited || isResponding(readinessUrl), {
			interval: READINESS_POLL_INTERVAL_MS,
			timeout: READINESS_TIMEOUT_MS,
		});
	} catch {
		await stopServer();
	}
	if (hasExited) {
		throw new StartupError(`${readinessUrl} never answered 200. See the [${name}] lines above.`);
	}
	return { stop: stopServer };
}
