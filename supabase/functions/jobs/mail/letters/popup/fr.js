export default {
  applicationReceived: {
    subject: 'Nouvelle candidature : {{brand_name}}, {{event_title}}',
    opening: '{{client_name}} demande l’emplacement {{spot_label}}.',
    closing: 'Décidez dans Varangue, sous Équipe puis Candidatures.',
  },
  application: {
    accepted: {
      subject: 'Candidature acceptée : {{event_title}}',
      opening: 'L’emplacement {{spot_label}} est à vous.',
      closing: 'Retrouvez sa facture dans Varangue, onglet Factures.',
    },
    placed: {
      subject: 'Votre stand : {{event_title}}',
      opening: 'Le centre vous attribue l’emplacement {{spot_label}} pour {{brand_name}}.',
      closing: 'S’il s’agit d’une erreur, répondez à cet e-mail.',
    },
    rejected: {
      subject: 'Candidature non retenue : {{event_title}}',
      opening: 'Le centre n’a pas pu retenir votre candidature pour l’emplacement {{spot_label}}.',
      closing: 'Vous pouvez en déposer une autre dans Varangue tant que l’événement est ouvert.',
    },
    cancelled: {
      subject: 'Stand annulé : {{event_title}}',
      opening: 'Le centre a annulé votre stand à l’emplacement {{spot_label}}.',
      closing: 'Pour toute question, écrivez à l’équipe dans Varangue, onglet Messages.',
    },
  },
  market: {
    day: 'Le {{start_date, day}}',
    days: 'Du {{start_date, day}} au {{end_date, day}}',
  },
  exhibitorWithdrew: {
    subject: 'Désistement : {{brand_name}}, {{event.title}}',
    opening:
      '{{brand_name}} renonce à l’emplacement {{spot_label}} après le changement de dates. Un avoir annule la facture {{invoice.number}}.',
    closing: 'Toute somme déjà réglée vous attend dans Varangue, sous Équipe puis Remboursements.',
  },
  stallMoved: {
    subject: 'Votre emplacement change : {{event.title}}',
    opening:
      'Le centre vous déplace de l’emplacement {{old_label}} à l’emplacement {{spot_label}}, au prix de {{price.ht_cents, money}} HT.',
    closing: 'Retrouvez-le sur le plan dans Varangue.',
  },
  stallWithdrawn: {
    subject: 'Désistement enregistré : {{event.title}}',
    opening: 'Vous avez renoncé sans frais à l’emplacement {{spot_label}}.',
    closing: 'Au plaisir de vous retrouver sur un prochain marché.',
  },
  eventPostponed: {
    subject: 'Nouvelles dates : {{event.title}}',
    opening:
      'Le centre a changé les dates de ce marché. Vous gardez votre place et les prix ne changent pas.',
    newDates: 'Nouvelles dates',
    oldDates: 'Anciennes dates',
    freeExit:
      'Si ces dates ne vous conviennent pas, vous pouvez vous désister avec un avoir intégral avant le {{free_exit_until, day}} à {{free_exit_until, time}}.',
    closing: 'Pour toute question, répondez à cet e-mail.',
  },
  eventCancelled: {
    subject: 'Marché annulé : {{event.title}}',
    opening: 'Le centre a annulé ce marché, qui devait ouvrir le {{event.start_date, day}}.',
    closing: 'Nous en sommes désolés. Pour toute question, répondez à cet e-mail.',
  },
  eventNote: {
    subject: 'Note aux exposants : {{event.title}}',
    opening: 'Le centre écrit à tous les exposants de ce marché :',
    closing: 'Cette note reste sur votre candidature dans Varangue.',
  },
  spotOffered: {
    subject: 'Un stand se libère pour vous : {{event.title}}',
    opening:
      'C’est votre tour. L’emplacement {{spot_label}}, à {{price.ht_cents, money}} HT ({{price.ttc_cents, money}} TTC), vous est réservé jusqu’au {{until, day}} à {{until, time}}.',
    closing:
      'Candidatez ou déclinez dans Varangue. Passé ce délai, il revient à la personne suivante et vous quittez la liste d’attente.',
  },
  holdEnded: {
    released: {
      subject: 'Votre stand n’est plus réservé : {{event.title}}',
      opening: 'Le centre a libéré l’emplacement que vous réserviez.',
      closing: 'Vous pouvez choisir un stand libre dans Varangue.',
    },
    removed: {
      subject: 'Vous quittez la liste d’attente : {{event.title}}',
      opening:
        'Le centre a retiré votre nom de la liste d’attente, et aucun stand ne vous est réservé.',
      closing: 'S’il s’agit d’une erreur, répondez à cet e-mail.',
    },
    blocked: {
      subject: 'Le stand proposé est indisponible : {{event.title}}',
      opening: 'Le centre a dû reprendre l’emplacement qu’il vous proposait.',
      closing: 'Vous gardez votre rang sur la liste d’attente.',
    },
    closed: {
      subject: 'Les candidatures sont closes : {{event.title}}',
      opening:
        'Le centre a fermé les candidatures de ce marché. L’emplacement proposé ne vous est donc plus réservé.',
      closing: 'Vous gardez votre rang sur la liste d’attente en cas de réouverture.',
    },
  },
};
