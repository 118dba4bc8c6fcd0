import { createMesh } from '@hallvote/mesh';
import { createBitchatMesh } from './bitchat';
import { createFloodMesh } from './flood';

export type CreateMesh = typeof createMesh;

export const POLICIES = {
	hallvote: { createMesh, hasReceipts: true },
	flood: { createMesh: createFloodMesh, hasReceipts: false },
	bitchat: { createMesh: createBitchatMesh, hasReceipts: false },
} satisfies Record<string, { createMesh: CreateMesh; hasReceipts: boolean }>;

export type PolicyName = keyof typeof POLICIES;
