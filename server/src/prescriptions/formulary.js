/**
 * Drugs that a doctor can pick instead of typing. The doctor always writes the directions. The
 * codes have not been checked against a current RxNorm release.
 *
 * @type {{ rxcui: string, drugName: string, reasons: string[] }[]}
 */
export const FORMULARY = [
	{
		rxcui: '1648755',
		drugName: 'Nitrofurantoin macrocrystals 25 mg / monohydrate 75 mg capsule',
		reasons: ['uti'],
	},
	{
		rxcui: '198335',
		drugName: 'Sulfamethoxazole 800 mg / trimethoprim 160 mg tablet',
		reasons: ['uti'],
	},
	{ rxcui: '808917', drugName: 'Fosfomycin 3 g granules', reasons: ['uti'] },
	{ rxcui: '309114', drugName: 'Cephalexin 500 mg capsule', reasons: ['uti'] },
	{ rxcui: '1094107', drugName: 'Phenazopyridine 100 mg tablet', reasons: ['uti'] },
	{ rxcui: '313227', drugName: 'Terconazole 0.8% vaginal cream', reasons: ['yeast'] },
	{
		rxcui: '1375948',
		drugName: 'Doxylamine 10 mg / pyridoxine 10 mg delayed-release tablet',
		reasons: ['pregnancy'],
	},
	{ rxcui: '198640', drugName: 'Folic acid 0.4 mg tablet', reasons: ['pregnancy'] },
	{ rxcui: '312941', drugName: 'Sertraline 50 mg tablet', reasons: ['pms'] },
	{ rxcui: '310385', drugName: 'Fluoxetine 20 mg capsule', reasons: ['pms'] },
	{ rxcui: '198014', drugName: 'Naproxen 500 mg tablet', reasons: ['pms'] },
	{
		rxcui: '748798',
		drugName: 'Drospirenone 3 mg / ethinyl estradiol 0.02 mg, 24/4 pack',
		reasons: ['pms', 'birth_control'],
	},
	{
		rxcui: '749860',
		drugName: 'Norgestimate 0.25 mg / ethinyl estradiol 0.035 mg, 21/7 pack',
		reasons: ['birth_control'],
	},
	{
		rxcui: '748868',
		drugName: 'Levonorgestrel 0.1 mg / ethinyl estradiol 0.02 mg, 21/7 pack',
		reasons: ['birth_control'],
	},
	{
		rxcui: '751901',
		drugName: 'Levonorgestrel 0.15 mg / ethinyl estradiol 0.03 mg, 84/7 pack',
		reasons: ['birth_control'],
	},
	{
		rxcui: '751553',
		drugName: 'Levonorgestrel 0.09 mg / ethinyl estradiol 0.02 mg, continuous 28-day pack',
		reasons: ['birth_control'],
	},
	{ rxcui: '748961', drugName: 'Norethindrone 0.35 mg, 28-day pack', reasons: ['birth_control'] },
	{
		rxcui: '1534809',
		drugName: 'Norelgestromin / ethinyl estradiol weekly patch',
		reasons: ['birth_control'],
	},
	{
		rxcui: '1367436',
		drugName: 'Etonogestrel / ethinyl estradiol 21-day vaginal ring',
		reasons: ['birth_control'],
	},
	{
		rxcui: '1000126',
		drugName: 'Medroxyprogesterone 150 mg/mL, 1 mL injection',
		reasons: ['birth_control'],
	},
	{ rxcui: '483325', drugName: 'Levonorgestrel 1.5 mg tablet', reasons: ['birth_control'] },
	{ rxcui: '1005924', drugName: 'Ulipristal 30 mg tablet', reasons: ['birth_control'] },
];
