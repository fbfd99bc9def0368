// SKELETON: the owning feature replaces this file.
export default function DoctorCard() {
	return null;
}
