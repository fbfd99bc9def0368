// SKELETON: the owning feature replaces this file.
export default function SyncNotice() {
	return null;
}
