import { createNodeCipher } from './fakes/cipher';
import { createMemoryStore } from './fakes/memoryStore';
import { createFakeNetwork } from './fakes/network';

/** @returns {import('@/context/ServicesProvider').Services} The services of a fresh install. */
export function createTestServices() {
	return {
		apiUrl: 'http://127.0.0.1:9',
		cipher: createNodeCipher(),
		keyValueStore: createMemoryStore(),
		locale: { getTemperatureUnit: () => 'celsius' },
		network: createFakeNetwork(),
		secureStore: createMemoryStore(),
	};
}
