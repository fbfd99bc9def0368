// SKELETON: the owning feature replaces this file.
export default function DueItems() {
	return null;
}
