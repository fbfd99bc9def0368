/** @typedef {keyof typeof TINT_CLASSES} Tone An accent color that has a tinted surface. */

export const TINT_CLASSES = {
	primary: 'bg-primary-tint',
	period: 'bg-period-tint',
	fertile: 'bg-fertile-tint',
	pms: 'bg-pms-tint',
	warning: 'bg-warning-tint',
	danger: 'bg-danger-tint',
};

export const TEXT_CLASSES = {
	primary: 'text-primary',
	period: 'text-period',
	fertile: 'text-fertile',
	pms: 'text-pms',
	warning: 'text-warning',
	danger: 'text-danger',
	'on-accent': 'text-on-accent',
};
