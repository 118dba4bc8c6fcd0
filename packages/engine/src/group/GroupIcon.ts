import {
	computeSha256,
	decryptBytes,
	encryptBytes,
	fromBase64,
	type Hex,
	toBase64,
	toHex,
} from '@hallvote/protocol';
import { MAX_ICON_BYTES } from '../api/Engine';
import { EngineError } from '../api/EngineError';
import type { RecordTable } from '../storage/RecordTable';
import type { GroupContext } from './GroupContext';

const MIME_TYPE_BY_SIGNATURE: Record<Hex, string> = { ffd8ff: 'image/jpeg', '89504e': 'image/png' };
const FILE_SIGNATURE_BYTES = 3;

function toDataUri(image: Uint8Array): string {
	const mimeType = MIME_TYPE_BY_SIGNATURE[toHex(image.subarray(0, FILE_SIGNATURE_BYTES))];
	if (!mimeType) throw new EngineError('iconInvalid', 'icon is neither a JPEG nor a PNG file');
	return `data:${mimeType};base64,${toBase64(image)}`;
}

function getEncryptedIconKey(iconHash: Hex): string {
	return `encryptedIcon/${iconHash}`;
}

/** Icons by the hash of their ciphertext. The signed `group.update` names the current one. */
export class GroupIcon {
	private readonly dataUris: RecordTable<string>;

	constructor(private readonly context: GroupContext) {
		this.dataUris = context.openTable('icon');
		let previousHash = this.getCurrentHash();
		context.notifications.on('groupChanged', () => {
			const currentHash = this.getCurrentHash();
			if (previousHash && previousHash !== currentHash)
				context.runInBackground(this.deleteIcon(previousHash));
			previousHash = currentHash;
		});
	}

	getCurrentHash(): Hex | null {
		return this.context.state.getSettings()?.iconHash ?? null;
	}

	/** Returns null if the group has no icon, or if it has not been downloaded. */
	getDataUri(): string | null {
		const iconHash = this.getCurrentHash();
		return (iconHash && this.dataUris.getRecord(iconHash)) ?? null;
	}

	/** Encrypts and stores an image that this phone chose. Returns the hash to publish. */
	async storeImage(image: Uint8Array): Promise<Hex> {
		const { engine, keys, membership } = this.context;
		if (!membership.isRelayEnabled)
			throw new EngineError('relayDisabled', 'icon requires isRelayEnabled');
		if (image.length > MAX_ICON_BYTES) {
			throw new EngineError(
				'iconTooLarge',
				`icon length ${image.length} exceeds MAX_ICON_BYTES ${MAX_ICON_BYTES}`,
			);
		}
		return this.storeIcon(image, encryptBytes(keys.inviteKey, image, engine.random.getBytes));
	}

	/** Ignores `encryptedIcon` unless it is the icon that the group's settings name. */
	async storeDownloadedIcon(encryptedIcon: Uint8Array): Promise<void> {
		if (computeSha256(encryptedIcon) !== this.getCurrentHash()) return;
		const image = decryptBytes(this.context.keys.inviteKey, encryptedIcon);
		if (!image) return;
		await this.storeIcon(image, encryptedIcon);
		this.context.notifications.emit('groupChanged');
	}

	async readEncryptedIcon(iconHash: Hex): Promise<Uint8Array | undefined> {
		const base64 = await this.context.storage.readValue(getEncryptedIconKey(iconHash));
		return base64 === undefined ? undefined : fromBase64(base64);
	}

	private async storeIcon(image: Uint8Array, encryptedIcon: Uint8Array): Promise<Hex> {
		const iconHash = computeSha256(encryptedIcon);
		await this.dataUris.putRecords(
			[[iconHash, toDataUri(image)]],
			[[getEncryptedIconKey(iconHash), toBase64(encryptedIcon)]],
		);
		return iconHash;
	}

	private async deleteIcon(iconHash: Hex): Promise<void> {
		await this.context.storage.removeValues([getEncryptedIconKey(iconHash)]);
		await this.dataUris.deleteRecords([iconHash]);
	}
}
