/** Cents or basis points as a decimal number. */
export const decimal = (hundredths) => (hundredths / 100).toFixed(2);

export const day = (value, namespace = 'udt') => ({
  [`${namespace}:DateTimeString`]: { '@_format': '102', '#text': value.replaceAll('-', '') },
});

export const inScheme = (scheme, id) => ({ '@_schemeID': scheme, '#text': id });

/** The builder leaves out only what is undefined, and the rules forbid an empty element. */
export const optional = (content) => content || undefined;
