// Names the setting behind a failure to start, and says what to do about it.

const DATABASE_ADVICE = [
  [
    /certificate/i,
    'If a private authority signed its certificate, add ?sslmode=verify-full&sslrootcert=/path/to/ca.pem, and use the host name that the certificate has.',
  ],
  [/does not support SSL/, 'Turn TLS on in PostgreSQL, or take sslmode out of the address.'],
  [/no encryption|SSL (off|required)/, 'If it takes only TLS, add ?sslmode=verify-full.'],
  [/^28|password|authentication/, 'Check the user and the password.'],
  [/^3D000|no such database/, 'Create that database first.'],
  [/^42501/, 'Make that user the owner of the database, so that it can create tables and schemas.'],
  [
    /^E[A-Z_]+ |timeout|terminated/i,
    'Check the host and the port, and that PostgreSQL is running.',
  ],
];

function blame(settings, error, advice) {
  throw new Error(`Check ${settings}: ${error.message || error.code}. ${advice}`, { cause: error });
}

/** Anything else, such as a migration that fails, is no setting's fault and is thrown as it is. */
export function explainDatabase(error) {
  const known = DATABASE_ADVICE.find(([sign]) => sign.test(`${error.code} ${error.message}`));
  if (!known) throw error;
  blame('DATABASE_URL', error, known[1]);
}

export function explainListening(error) {
  if (/^invalid (IP address|range)/.test(error.message)) {
    blame('TRUST_PROXY', error, 'List IP addresses or ranges, with commas between.');
  }
  if (!error.syscall) throw error;
  blame('HOST and PORT', error, 'Choose an address of this machine, and a free port above 1023.');
}
