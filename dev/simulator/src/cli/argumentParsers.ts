import { InvalidArgumentError } from 'commander';

type Parser<Value> = (text: string) => Value;

export function createNumberParser(minimum: number, maximum: number): Parser<number> {
	return (text) => {
		const value = /^\d+(\.\d+)?$/.test(text) ? Number(text) : NaN;
		if (value >= minimum && value <= maximum) return value;
		throw new InvalidArgumentError(`Expected a number from ${minimum} to ${maximum}.`);
	};
}

export function createIntegerParser(minimum: number, maximum: number): Parser<number> {
	return (text) => {
		const value = createNumberParser(minimum, maximum)(text);
		if (Number.isInteger(value)) return value;
		throw new InvalidArgumentError('Expected an integer.');
	};
}

/** Makes commander report whatever `parse` throws as a bad argument. */
export function wrapParser<Value>(parse: Parser<Value>): Parser<Value> {
	return (text) => {
		try {
			return parse(text);
		} catch (error) {
			throw new InvalidArgumentError((error as Error).message);
		}
	};
}
