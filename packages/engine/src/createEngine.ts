import {
	formatInviteLink,
	formatKeyFingerprint,
	formatMemberCode,
	prepareSigning,
} from '@hallvote/protocol';
import type { EngineDependencies } from './api/dependencies';
import type { Engine } from './api/Engine';
import { EngineRuntime } from './EngineRuntime';
import type { GroupSession } from './group/GroupSession';
import { createCredentialBatch, voidCredential } from './useCases/credentials';
import { getExportSource } from './useCases/exportSource';
import { addAdmin, parseNewAdminKey, setGeofence, setGroupIcon } from './useCases/groupSettings';
import { createGroup, joinGroup } from './useCases/membership';
import { closePoll, openPoll, publishResult } from './useCases/pollLifecycle';
import { castVote } from './useCases/voting';

type Command<Result> = (session: GroupSession) => Promise<Result>;

/** Loads the stored groups and starts their transports. */
export async function createEngine(dependencies: EngineDependencies): Promise<Engine> {
	prepareSigning();
	const runtime = new EngineRuntime(dependencies);
	const { groups } = runtime;
	await runtime.changeMembership(() => groups.loadGroups());

	async function runCommand<Result>(groupId: string, command: Command<Result>): Promise<Result> {
		const session = groups.requireSession(groupId);
		return session.commandMutex.runExclusive(() => command(session));
	}

	function runAdminCommand<Result>(groupId: string, command: Command<Result>): Promise<Result> {
		return runCommand(groupId, () => command(groups.requireAdminSession(groupId)));
	}

	return {
		subscribe: (listener) => runtime.subscribe(listener),
		setForeground: (isForeground) => runtime.setForeground(isForeground),
		stop: () => runtime.stop(),

		createGroup: (options) => runtime.changeMembership(() => createGroup(groups, options)),
		joinGroup: (link, options) =>
			runtime.changeMembership(() => joinGroup(groups, link, options?.replaceCredential ?? false)),
		leaveGroup: (groupId) => runtime.changeMembership(() => groups.removeGroup(groupId)),
		getInviteLink: (groupId) =>
			formatInviteLink(groups.requireSession(groupId).context.getInvite()),
		getMemberCode: (groupId) =>
			formatMemberCode({
				groupId,
				adminKey: groups.requireSession(groupId).context.getOwnAdminKey(),
			}),

		castVote: (groupId, pollId, choice, position) =>
			runCommand(groupId, (session) => castVote(session, pollId, choice, position)),
		sendChatMessage: (groupId, text) => groups.requireSession(groupId).chat.sendMessage(text),
		getChatDelayMs: (groupId) => groups.requireSession(groupId).chat.getSendDelayMs(),

		setGroupIcon: (groupId, icon) =>
			runAdminCommand(groupId, (session) => setGroupIcon(session, icon)),
		setGeofence: (groupId, geofence) =>
			runAdminCommand(groupId, (session) => setGeofence(session, geofence)),
		validateMemberCode: (groupId, memberCode) =>
			formatKeyFingerprint(parseNewAdminKey(groups.requireAdminSession(groupId), memberCode)),
		addAdmin: (groupId, memberCode) =>
			runAdminCommand(groupId, (session) => addAdmin(session, memberCode)),

		createDrafts: (groupId, contents) =>
			runAdminCommand(groupId, ({ drafts }) => drafts.createDrafts(contents)),
		updateDraft: (groupId, draftId, content) =>
			runAdminCommand(groupId, ({ drafts }) => drafts.updateDraft(draftId, content)),
		deleteDraft: (groupId, draftId) =>
			runAdminCommand(groupId, ({ drafts }) => drafts.deleteDraft(draftId)),
		openPoll: (groupId, draftId) =>
			runAdminCommand(groupId, (session) => openPoll(session, draftId)),
		closePoll: (groupId, pollId) =>
			runAdminCommand(groupId, (session) => closePoll(session, pollId)),
		publishResult: (groupId, pollId) =>
			runAdminCommand(groupId, (session) => publishResult(session, pollId)),
		getExportSource: async (groupId, pollIds, onProgress) =>
			getExportSource(groups.requireAdminSession(groupId), pollIds, onProgress),

		createCredentialBatch: async (groupId, credentialCount, onProgress) =>
			createCredentialBatch(groups.requireAdminSession(groupId), credentialCount, onProgress),
		voidCredential: (groupId, link) =>
			runAdminCommand(groupId, (session) => voidCredential(session, link)),
	};
}
