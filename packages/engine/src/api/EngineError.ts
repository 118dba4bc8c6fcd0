export type EngineErrorCode =
	| 'storageFailed'
	| 'storageVersionUnsupported'
	| 'groupNotFound'
	| 'groupNameInvalid'
	| 'inviteInvalid'
	| 'adminRequired'
	| 'memberCodeInvalid'
	| 'memberCodeForOtherGroup'
	| 'alreadyAdmin'
	| 'geofenceInvalid'
	| 'relayDisabled'
	| 'iconInvalid'
	| 'iconTooLarge'
	| 'draftNotFound'
	| 'draftInvalid'
	| 'pollNotFound'
	| 'pollClosed'
	| 'pollStillOpen'
	| 'resultAlreadyPublished'
	/** This phone's votes do not match the published result. Export from the phone that published. */
	| 'resultVotesMismatch'
	| 'choiceInvalid'
	| 'positionRequired'
	| 'outsideGeofence'
	| 'credentialRequired'
	| 'credentialInvalid'
	| 'credentialAlreadyHeld'
	| 'credentialAlreadyVoided'
	| 'credentialCountInvalid'
	| 'voidedCredentialLimitReached'
	| 'chatTextInvalid'
	| 'chatNoPeers'
	| 'chatRateLimited';

/** An expected failure. The app chooses the text for its user by `code`. */
export class EngineError extends Error {
	override readonly name = 'EngineError';

	constructor(
		readonly code: EngineErrorCode,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}
