import { execSync } from 'node:child_process';

export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};
