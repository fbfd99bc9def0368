// SKELETON: the owning feature replaces this file.
export default function UrgentItems() {
	return null;
}
