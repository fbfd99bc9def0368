// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getRandomValues } from 'expo-crypto';

// Hermes has no global crypto, which uuid needs.
globalThis.crypto ??= { getRandomValues };
