/** Staff record a transfer that settles an invoice, which they can while no processor is set. */
export const payInvoice = (staff, invoice) =>
  staff.rpcOnce('record_payment', {
    p_invoice_id: invoice.id,
    p_method: 'transfer',
    p_reference: `VIR-${invoice.id.slice(0, 8).toUpperCase()}`,
  });
