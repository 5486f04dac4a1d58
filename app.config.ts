import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: '서류뚝딱',
  slug: 'korean-business-document-maker',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  web: { output: 'single', lang: 'ko' },
  experiments: { reactCompiler: true },
};

export default config;
