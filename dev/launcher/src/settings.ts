const { env } = process;

export const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@127.0.0.1:5432/postgres';
export const DATABASE_URL: string = env.DATABASE_URL || DEFAULT_DATABASE_URL;
export const PREVIEW_PORT = Number(env.PREVIEW_PORT || 5173);
export const RELAY_PORT = Number(env.RELAY_PORT || 8000);
export const METRO_PORT = Number(env.METRO_PORT || 8081);

export const LOOPBACK_HOST = '127.0.0.1';
/** Set it to 0.0.0.0 so that a phone on the same network can reach the relay. */
export const RELAY_HOST: string = env.RELAY_HOST || LOOPBACK_HOST;

export function formatLoopbackUrl(port: number): string {
	return `http://${LOOPBACK_HOST}:${port}`;
}
