/** The pulse line of assets/logo.svg, in a 64 × 64 view box. */
export const LOGO_PATH = 'M11 27h12l8 20 10-30 5 12h7';
