import type { Environment } from './environment';
import { HallvotePolicy } from './group/HallvotePolicy';
import type { Mesh } from './Mesh';
import { MeshNode } from './MeshNode';
import type { MeshTransport } from './transport/MeshTransport';

export function createMesh(transport: MeshTransport, environment: Environment): Mesh {
	return new MeshNode(transport, environment, (context) => new HallvotePolicy(context));
}
