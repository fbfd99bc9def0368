import { SECURE_KEYS } from '@/constants/secureKeys';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'sorrel/';

/**
 * @typedef {object} EncryptedStorage Its operations run one at a time, in call order.
 * @property {() => Promise<Map<string, object>>} open Reads the key and every row, or creates the
 *   key if there are no rows. Rejects if anything is unreadable.
 * @property {() => Promise<Map<string, object>>} readRows
 * @property {(rows: Map<string, object>) => Promise<void>} writeRows Writes, in order, the rows
 *   whose value changed by reference, then removes the rows that are absent.
 * @property {() => Promise<void>} erase Removes every row and secret, and creates a new key.
 */

/**
 * @param {import('@/context/ServicesProvider').Services} services
 * @returns {EncryptedStorage}
 */
export function createEncryptedStorage({ keyValueStore, secureStore, cipher }) {
	let encryptionKey = null;
	let storedRows = new Map();
	let lastOperation = Promise.resolve();

	function enqueueOperation(operation) {
		// A failure belongs to the caller of that operation, and does not stop the next one.
		lastOperation = lastOperation.then(operation, operation);
		return lastOperation;
	}

	async function listStorageKeys() {
		const keys = await keyValueStore.getAllKeys();
		return keys.filter((key) => key.startsWith(KEY_PREFIX));
	}

	async function resetSecrets() {
		encryptionKey = null;
		await Promise.all(Object.values(SECURE_KEYS).map((key) => secureStore.removeItem(key)));
		const newKey = await cipher.generateKey();
		await secureStore.setItem(SECURE_KEYS.encryptionKey, newKey);
		await loadEncryptionKey();
	}

	async function loadEncryptionKey() {
		encryptionKey = await secureStore.getItem(SECURE_KEYS.encryptionKey);
		if (!encryptionKey) throw new Error('encryptionKey is missing from the secure store');
	}

	async function readRow(storageKey) {
		const ciphertext = await keyValueStore.getItem(storageKey);
		const { version, value } = JSON.parse(await cipher.decryptText(ciphertext, encryptionKey));
		if (version !== FORMAT_VERSION) {
			throw new Error(`Row ${storageKey} has version ${version}; expected ${FORMAT_VERSION}`);
		}
		return [storageKey.slice(KEY_PREFIX.length), value];
	}

	async function readRows() {
		const storageKeys = await listStorageKeys();
		return new Map(await Promise.all(storageKeys.map(readRow)));
	}

	async function open() {
		const isFreshInstall = (await listStorageKeys()).length === 0;
		// The iOS keychain survives an uninstall, so a fresh install can find old secrets.
		await (isFreshInstall ? resetSecrets() : loadEncryptionKey());
		storedRows = await readRows();
		return new Map(storedRows);
	}

	async function writeRows(rows) {
		for (const [rowName, value] of rows) {
			if (storedRows.get(rowName) === value) continue;
			const plaintext = JSON.stringify({ version: FORMAT_VERSION, value });
			const ciphertext = await cipher.encryptText(plaintext, encryptionKey);
			await keyValueStore.setItem(KEY_PREFIX + rowName, ciphertext);
			storedRows.set(rowName, value);
		}
		for (const rowName of [...storedRows.keys()].filter((name) => !rows.has(name))) {
			await keyValueStore.removeItem(KEY_PREFIX + rowName);
			storedRows.delete(rowName);
		}
	}

	async function erase() {
		const storageKeys = await listStorageKeys();
		await Promise.all(storageKeys.map((key) => keyValueStore.removeItem(key)));
		storedRows = new Map();
		await resetSecrets();
	}

	return {
		open: () => enqueueOperation(open),
		readRows: () => enqueueOperation(readRows),
		writeRows: (rows) => enqueueOperation(() => writeRows(rows)),
		erase: () => enqueueOperation(erase),
	};
}
