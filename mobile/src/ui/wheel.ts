/** A phone has no wheel. See the web twin. */
export const wheelAnywhere = {};
