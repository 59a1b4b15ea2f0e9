// For phones only: in a browser the plugin is plain localStorage.

/** Undefined also when the Keystore has lost its key, so that the person is asked to sign in and is not stuck. */
export async function readSecret(name: string): Promise<string | undefined> {
  const { SecureStorage } = await import('@aparajita/capacitor-secure-storage');
  return (await SecureStorage.getItem(name).catch(() => null)) ?? undefined;
}

/** Undefined removes it. */
export async function writeSecret(name: string, value: string | undefined): Promise<void> {
  const { KeychainAccess, SecureStorage } = await import('@aparajita/capacitor-secure-storage');
  // Usable while a locked phone finishes sending, and never restored to another phone.
  await SecureStorage.setDefaultKeychainAccess(KeychainAccess.afterFirstUnlockThisDeviceOnly);
  await (value === undefined ? SecureStorage.removeItem(name) : SecureStorage.setItem(name, value));
}
