import type { FastifyHelmetOptions } from '@fastify/helmet';

/** react-native-web adds an empty style element, and fills it through the CSS object model. */
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";
/** The transitions that expo-image adds as a style element. */
const EXPO_IMAGE_STYLE_HASH = "'sha256-Rpmxwltlfme8WzVMuwiKY7VgrlVoM5dc8GMiTqaLo3M='";

export function getSecurityHeaderOptions(publicUrl: string): FastifyHelmetOptions {
  const socketOrigin = new URL(publicUrl).origin.replace(/^http/, 'ws');
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'", EMPTY_STYLE_HASH, EXPO_IMAGE_STYLE_HASH],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // The browsers of older televisions do not count WebSockets as 'self'.
        connectSrc: ["'self'", socketOrigin],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The sign-in pop-up returns from the identity provider to a portal page and needs its opener.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  };
}
