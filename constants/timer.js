export const PRODUCTS = ['tampon', 'cup', 'disc', 'pad'];

/** Hours of wear. A limit can be lowered, but never raised past `max`. */
export const LIMIT_RANGES = {
	tampon: { min: 4, max: 8 },
	cup: { min: 4, max: 12 },
	disc: { min: 4, max: 12 },
	pad: { min: 2, max: 12 },
};

export const DEFAULT_LIMIT_HOURS = { tampon: 8, cup: 12, disc: 12, pad: 6 };

export const WARNING_LEAD_MINUTES = 30;
export const OVERDUE_REPEAT_MINUTES = 30;
