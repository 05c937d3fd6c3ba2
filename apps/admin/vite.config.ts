import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

export default defineConfig(({ mode }) => {
  if (!loadEnv(mode, import.meta.dirname).VITE_GOOGLE_CLIENT_ID) {
    throw new Error('Set VITE_GOOGLE_CLIENT_ID to the OAuth web client id; see docs/admin.md.');
  }
  return { plugins: [react(), tailwindcss()] };
});
