// SKELETON: the owning feature replaces this file.
export default function Skeleton() {
	return null;
}
