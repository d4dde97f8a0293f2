declare module '*.png' {
  /** An asset id from Metro, or a URL from the portal's bundler. */
  const source: number | string;
  export default source;
}
