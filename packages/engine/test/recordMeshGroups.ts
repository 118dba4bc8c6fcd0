import type { Mesh, MeshGroup } from '@hallvote/mesh';

/** Returns a look-up of each group as an engine has presented it to `mesh`. */
export function recordMeshGroups(mesh: Mesh): (groupId: string) => MeshGroup {
	const groups = new Map<string, MeshGroup>();
	const addGroup = mesh.addGroup.bind(mesh);
	mesh.addGroup = (group): void => {
		groups.set(group.groupId, group);
		addGroup(group);
	};
	return (groupId) => {
		const group = groups.get(groupId);
		if (!group) throw new Error(`groupId ${groupId} was not added to the mesh`);
		return group;
	};
}
