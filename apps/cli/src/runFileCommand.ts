import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { InputError } from './InputError';

const USAGE_EXIT_CODE = 2;

interface InputFile {
	fileName: string;
	/** Null if the file is larger than the command's `maxFileBytes`. */
	bytes: Uint8Array | null;
}

interface FileCommand {
	name: string;
	description: string;
	maxFileBytes: number;
	/** Prints its result, and returns whether the file was accepted. */
	processFile(file: InputFile): Promise<boolean>;
}

async function readInputFile(pathArgument: string, maxFileBytes: number): Promise<InputFile> {
	// npm runs a script in the repository root, and passes the user's directory as INIT_CWD.
	const path = resolve(process.env.INIT_CWD ?? '', pathArgument);
	try {
		const { size } = await stat(path);
		return { fileName: basename(path), bytes: size > maxFileBytes ? null : await readFile(path) };
	} catch (error) {
		const { errno = 0, message } = error as NodeJS.ErrnoException;
		throw new InputError(`cannot read ${path}: ${getSystemErrorMap().get(errno)?.[1] ?? message}`);
	}
}

/** Runs `command` on the file that the command line names, and sets the exit code. */
export async function runFileCommand(command: FileCommand): Promise<void> {
	const [pathArgument, ...extraArguments] = process.argv.slice(2);
	const usage = `Usage: npm run -s ${command.name} -- FILE\n${command.description}`;
	if (pathArgument === '--help' || pathArgument === '-h') return console.log(usage);
	if (pathArgument === undefined || extraArguments.length > 0) {
		process.exitCode = USAGE_EXIT_CODE;
		return console.error(usage);
	}

	try {
		const file = await readInputFile(pathArgument, command.maxFileBytes);
		process.exitCode = (await command.processFile(file)) ? 0 : 1;
	} catch (error) {
		if (!(error instanceof InputError)) throw error;
		console.error(`${command.name}: ${error.message}`);
		process.exitCode = 1;
	}
}
