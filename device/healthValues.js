/** Cervical mucus is the only type that HealthKit and Health Connect number in the same way. */
export const MUCUS_FIELDS = {
	1: { discharge: 'dry' },
	2: { discharge: 'sticky' },
	3: { discharge: 'creamy' },
	4: { discharge: 'watery' },
	5: { discharge: 'eggwhite' },
};
