// SKELETON: the owning feature replaces this file.
export const timePicker = {};
