// Each function reduces method declarations to a form in which generated and written code compare.

function formatSignature([, name, parameters = '']: RegExpExecArray): string {
	const typeNames = parameters.match(/\b(?:[A-Z]\w*|boolean|double)\b/g) ?? [];
	return `${name}(${typeNames.join(', ').toLowerCase()})`;
}

export function listJavaAbstractMethods(source: string): string[] {
	return Array.from(source.matchAll(/public abstract \w+ (\w+)\(([^)]*)\)/g), formatSignature);
}

export function listKotlinOverrides(source: string): string[] {
	return Array.from(source.matchAll(/override fun (\w+)\(([^)]*)\)/g), formatSignature);
}

export function listObjectiveCMethods(source: string): string[] {
	return Array.from(source.matchAll(/^- \([^;{]+/gm), ([declaration]) =>
		declaration.replace(/\s+/g, ' ').trim(),
	);
}

export function assertImplemented(language: string, expected: string[], actual: string[]): void {
	if (expected.length === 0) throw new Error(`Codegen declared no method for ${language}`);
	const missingSignatures = expected.filter((signature) => !actual.includes(signature));
	if (missingSignatures.length > 0) {
		throw new Error(`The ${language} module does not implement ${missingSignatures.join(', ')}`);
	}
}
