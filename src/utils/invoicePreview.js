/**
 * The totals that the server will compute for these lines, in the shape of `private.price`: VAT is
 * taken once on the sum and rounded half-up.
 */
export const previewPrice = (lines, rateBasisPoints) => {
  const ht = lines.reduce((sum, { qty, unitCents }) => sum + qty * unitCents, 0);
  const vat = Math.floor((ht * rateBasisPoints + 5000) / 10_000);
  return { ht_cents: ht, vat_rate_bp: rateBasisPoints, vat_cents: vat, ttc_cents: ht + vat };
};
