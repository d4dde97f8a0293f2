import { EMAIL_PATTERN } from './rules';

test.each(['osp@wp.pl', ' Jan.Kos+osp@poczta.onet.pl ', "o'neil@example.org"])(
  'EMAIL_PATTERN accepts "%s"',
  (email) => {
    expect(email).toMatch(EMAIL_PATTERN);
  },
);

test.each(['osp@wp.pl.', 'osp.wóla@wp.pl', 'osp..wola@wp.pl', 'osp@wp'])(
  'EMAIL_PATTERN rejects "%s"',
  (email) => {
    expect(email).not.toMatch(EMAIL_PATTERN);
  },
);
