import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and the uuid package reads crypto.getRandomValues.
globalThis.crypto ??= { getRandomValues } as Crypto;
