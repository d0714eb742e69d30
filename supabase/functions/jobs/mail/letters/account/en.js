export default {
  accountDeleted: {
    subject: 'An account was deleted: what it released',
    opening: 'A client’s account was deleted. This is what it held.',
    invoice: 'Booking cancelled. Invoice {{invoice_number}} stands.',
    accepted: 'Stall {{spot_label}} of {{start_date, date}} is released.',
    pending: 'The application for spot {{spot_label}} of {{start_date, date}} is withdrawn.',
    contract: 'The domiciliation contract ended today.',
    closing: 'Nothing was credited or refunded.',
  },
  detailsCorrected: {
    subject: 'The centre has corrected your details',
    opening: 'The team has changed these details of your account.',
    fields: {
      full_name: 'Name',
      phone: 'Phone',
      company_name: 'Company',
      billing_address: 'Billing address',
      siren: 'SIREN',
    },
    number: '{{value, phone}}',
    removed: 'Removed',
    closing: 'If anything is wrong, you can change it under Account in Varangue.',
  },
};
