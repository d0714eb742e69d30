const rank = (version) => version.replace(/\d+/g, (part) => part.padStart(6, '0'));

/** Compares versions such as `2.10.0`. */
export const isOlder = (version, other) => rank(version) < rank(other);
