// Replaces socket.io-client through `jest.mock`.
import { EventEmitter } from 'node:events';

class FakeSocket {
	active = true;
	emitWithAck = jest.fn();
	#emitter = new EventEmitter();

	on(eventName, listener) {
		this.#emitter.on(eventName, listener);
	}

	onAny(listener) {
		this.#emitter.on('serverEvent', listener);
	}

	emit(eventName, payload, acknowledge) {
		acknowledge();
	}

	connect() {
		this.active = true;
		this.#emitter.emit('connect');
	}

	disconnect() {
		this.active = false;
		this.#emitter.emit('disconnect');
	}

	/** Acts as the server. */
	receiveEvent(eventName, payload) {
		this.#emitter.emit('serverEvent', eventName, payload);
	}
}

export const io = jest.fn(() => {
	const socket = new FakeSocket();
	setTimeout(() => socket.connect());
	return socket;
});

/** @returns {FakeSocket} */
export function getLatestSocket() {
	return io.mock.results.at(-1).value;
}
