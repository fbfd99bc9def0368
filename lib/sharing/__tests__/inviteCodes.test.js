import { formatInviteCode, parseInviteCode } from '../inviteCodes';

it('formats a code in groups of four', () => {
	expect(formatInviteCode('ABCD2345EFGH6789')).toBe('ABCD-2345-EFGH-6789');
});

it.each([
	'ABCD-2345-EFGH-6789',
	' abcd 2345 efgh 6789\n',
	'sorrel://invite?code=ABCD2345EFGH6789',
	'Open sorrel://invite?code=ABCD2345EFGH6789 or enter the invite code ABCD-2345-EFGH-6789',
])('parses the code in %j', (text) => {
	expect(parseInviteCode(text)).toBe('ABCD2345EFGH6789');
});

it.each(['', 'ABCD-2345', 'ABCD-2345-EFGH-67890', 'OOOO-0000-IIII-1111', 'sorrel://invite?code='])(
	'finds no code in %j',
	(text) => {
		expect(parseInviteCode(text)).toBeNull();
	},
);
