export default {
  contract: { route: 'DomiciliationContract', icon: 'create-outline', tone: 'lagoon' },
  dossier_rejected: { route: 'Domiciliation', icon: 'alert-circle-outline', tone: 'danger' },
  id_expired: { route: 'Domiciliation', icon: 'id-card-outline', tone: 'warning' },
  post: { route: 'Domiciliation', icon: 'mail-outline', tone: 'lagoon' },
};
