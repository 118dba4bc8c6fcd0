import { importPolls } from '../..';
import { UNINTERRUPTED_TASK } from '../../../test/tasks';

export function importFile(fileName, content, task = UNINTERRUPTED_TASK) {
	const bytes = typeof content === 'string' ? Buffer.from(content) : content;
	return importPolls({ fileName, bytes: new Uint8Array(bytes) }, task);
}

export function importCsv(...lines) {
	return importFile('agenda.csv', lines.join('\n'));
}

export function listValidTitles({ rows }) {
	return rows.filter(({ errors }) => errors.length === 0).map(({ content }) => content.title);
}
