import { createStore } from '@/store/createStore';
import { COLLECTIONS, listCollectionRecords } from '@/store/sync/collections';
import { createTestServices } from '@/test/createTestServices';
// Both fixtures hold the same records, as version 1 wrote them. Never regenerate them.
import storedVersion1 from '@/test/fixtures/phone-store-v1.json';
import expectedRecords from '@/test/fixtures/sorrel-backup-v1.json';

async function openVersion1() {
	const services = createTestServices();
	await services.secureStore.setItem('encryptionKey', storedVersion1.encryptionKey);
	for (const [key, ciphertext] of Object.entries(storedVersion1.rows)) {
		await services.keyValueStore.setItem(key, ciphertext);
	}
	const { store } = await createStore(services);
	return store.getState();
}

it.each(COLLECTIONS)('opens the $name of a version 1 store', async (collection) => {
	const state = await openVersion1();

	expect(listCollectionRecords(state, collection)).toMatchObject(
		[expectedRecords[collection.name]].flat(),
	);
});
