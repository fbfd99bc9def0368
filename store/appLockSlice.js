// SKELETON
export default function reducer(state = {}) {
	return state;
}
