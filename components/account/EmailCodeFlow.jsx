import { useState } from 'react';

import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

/**
 * Asks for an address, then for the code that was mailed to it.
 *
 * @param {object} props
 * @param {string} props.intro Shown above the address field.
 * @param {(submission: { email: string, code: string }) => Promise<void>} props.onSubmit A
 *   rejection is shown beside the code.
 */
export default function EmailCodeFlow({ intro, onSubmit }) {
	const [email, setEmail] = useState('');
	const [isCodeSent, setIsCodeSent] = useState(false);

	function showCodeForm(recipient) {
		setEmail(recipient);
		setIsCodeSent(true);
	}

	if (!isCodeSent)
		return <EmailForm intro={intro} defaultEmail={email} onCodeSent={showCodeForm} />;
	return (
		<CodeForm
			email={email}
			onSubmit={(code) => onSubmit({ email, code })}
			onChangeEmail={() => setIsCodeSent(false)}
		/>
	);
}
