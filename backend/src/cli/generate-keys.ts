/** `npm run keys:generate`: prints new keys as settings. It stores nothing. */
import { generateKeySettings } from "../credentials/worker/key-generation";

const keys = generateKeySettings();

console.log(`# The key pair. The API gets the public key, and only the worker gets the private key.
CREDENTIAL_PUBLIC_KEY=${keys.CREDENTIAL_PUBLIC_KEY}
CREDENTIAL_PRIVATE_KEYS=${keys.CREDENTIAL_PRIVATE_KEYS}

# For a first installation: the API's hash key, then the worker's. A rotation keeps the old ones.
LOGIN_ID_HASH_KEY=${keys.LOGIN_ID_HASH_KEY}
LOGIN_ATTEMPT_HASH_KEY=${keys.LOGIN_ATTEMPT_HASH_KEY}`);
