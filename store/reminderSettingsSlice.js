// SKELETON: the owning feature replaces this file.
export default function reducer(state = {}) {
	return state;
}
