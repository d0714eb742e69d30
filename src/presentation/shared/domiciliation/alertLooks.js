export default {
  contract: { route: 'DomiciliationContract', icon: 'create-outline', tone: 'lagoon' },
  post: { route: 'Domiciliation', icon: 'mail-outline', tone: 'lagoon' },
};
