// SKELETON: the owning feature replaces this file.
export default function SignOutButton() {
	return null;
}
