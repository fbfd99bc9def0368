/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
	background-color: #fff !important;
}

/* Tailwind's reset gives an empty input a light gray in place of `placeholderTextColor`. */
:placeholder-shown {
	color: var(--placeholderTextColor) !important;
}

/* On a phone, a multiline input starts with one line and grows with its text. */
textarea {
	field-sizing: content;
}

/* On a phone, tab labels and charts share the one system font with all other text. */
[role='tab'] > [dir],
svg text {
	font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
}
