/** Valid settings. The `.invalid` hosts belong to services that fakes replace. */
export const TEST_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'https://zastep.test',
  AUTH_SECRET: 'test-secret-'.repeat(3),
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'zastep@zastep.test',
  PUSH_RELAY_URL: 'https://relay.invalid',
  ORTHOPHOTO_URL: 'https://orthophoto.invalid/{z}/{x}/{y}',
  LOG_LEVEL: 'error',
};
