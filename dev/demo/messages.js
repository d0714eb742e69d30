import { one, setClock } from '../lib/database.js';
import { samplePdf, samplePicture } from '../lib/samples.js';
import {
  openThread,
  openThreadWith,
  readThread,
  sendMessage,
  setThreadStatus,
} from '../lib/threads.js';

// A line is: days ago, Réunion time, who writes, the text, then any attachments. An attachment is
// a PDF's name, or a picture's name with the drawing that stands for it.
const THREADS = [
  {
    who: 'client',
    type: 'message',
    subject: 'Badge d’accès supplémentaire',
    closed: true,
    lines: [
      [
        34,
        '10:05',
        'client',
        'Bonjour, une stagiaire me rejoint lundi. Peut-elle avoir son propre badge ?',
      ],
      [
        34,
        '10:31',
        'staff',
        'Bonjour Camille, bien sûr. Il sera prêt à l’accueil dès demain, sur présentation d’une pièce d’identité.',
      ],
      [33, '14:12', 'client', 'Badge récupéré, merci beaucoup !'],
    ],
  },
  {
    who: 'client',
    type: 'complaint',
    subject: 'Climatiseur en panne',
    unread: true,
    lines: [
      [
        3,
        '08:42',
        'client',
        'Bonjour, le climatiseur de la salle Mafate ne souffle plus que de l’air tiède. Il faisait 31 °C à notre arrivée.',
        ['Salle Mafate.jpg', 'mafate'],
      ],
      [
        3,
        '08:55',
        'staff',
        'Bonjour Camille, toutes nos excuses. Je vous apporte un ventilateur et j’appelle le frigoriste.',
      ],
      [3, '09:03', 'client', 'Merci Nadia !'],
      [
        1,
        '15:20',
        'staff',
        'C’est réparé. Voici le rapport du technicien.',
        ['Rapport d’intervention.pdf'],
      ],
      [1, '15:21', 'staff', 'Le café sera offert à votre prochaine réunion.'],
    ],
  },
  {
    who: 'client',
    type: 'message',
    subject: 'Livraison de présentoirs',
    lines: [
      [
        1,
        '11:48',
        'client',
        'Bonjour, trois cartons doivent arriver pour moi en fin de semaine. Pouvez-vous les garder à l’accueil ?',
      ],
    ],
  },
  {
    who: 'longName',
    type: 'complaint',
    subject:
      'Infiltration d’eau sous la varangue pendant les fortes pluies et cartons de vanille bleue endommagés',
    lines: [
      [
        6,
        '16:10',
        'longName',
        'Madame, Monsieur,\n\nÀ la suite des fortes pluies, l’eau a traversé la toiture et abîmé quatre cartons. Vous trouverez ci-joint les photographies et le constat.\n\nDossier de l’assureur : https://assurances.example/sinistres/2026/declaration-degat-des-eaux-0123456789abcdef',
        ['Varangue côté jardin.jpg', 'varangue'],
        ['Réserve.jpg', 'vanille'],
        ['Constat amiable de dégât des eaux signé par les deux parties et son annexe.pdf'],
      ],
      [
        5,
        '09:15',
        'staff',
        'Bonjour Madame, nous transmettons le constat à notre assureur aujourd’hui.',
      ],
      [4, '17:40', 'longName', 'Merci. Avez-vous une date pour le passage de l’expert ?'],
    ],
  },
  {
    who: 'yanis',
    type: 'complaint',
    subject: 'Wi-Fi instable au premier étage',
    lines: [
      [2, '14:26', 'yanis', 'La connexion a coupé trois fois pendant ma visioconférence.'],
      [1, '09:02', 'yanis', 'Même chose ce matin, surtout près de la fenêtre.'],
    ],
  },
  {
    who: 'yanis',
    subject: 'Votre chargeur oublié en salle Cilaos',
    unread: true,
    lines: [
      [
        3,
        '17:10',
        'staff',
        'Bonjour Yanis, nous avons retrouvé votre chargeur. Il vous attend à l’accueil.',
      ],
    ],
  },
  {
    who: 'samuel',
    type: 'message',
    subject: 'Plateaux-repas pour douze stagiaires',
    lines: [
      [
        8,
        '13:30',
        'samuel',
        'Bonjour, travaillez-vous avec un traiteur ? Nous serons douze à déjeuner.',
      ],
      [
        8,
        '14:02',
        'staff',
        'Bonjour Samuel, oui. Voici sa carte ; il faut commander la veille avant midi.',
        ['Carte du traiteur.pdf'],
      ],
    ],
  },
];

const stopClockAt = async (time) =>
  setClock((await one('select private.reunion_instant(private.today(), $1) as at', [time])).at);

const upload = async (author, clientId, [name, drawing]) => ({
  name,
  key: await author.upload(
    'attachments',
    drawing ? samplePicture(drawing) : await samplePdf(name.replace('.pdf', '').slice(0, 36)),
    { clientId, extension: name.split('.').pop() },
  ),
});

export default ({ people }) =>
  THREADS.flatMap(({ who, type, subject, unread, closed, lines }) => {
    const client = people[who];
    let thread;
    return lines.map(([daysAgo, time, writer, body, ...files], index) => ({
      daysAgo,
      run: async () => {
        await stopClockAt(time);
        const author = people[writer];
        const attachments = await Promise.all(files.map((file) => upload(author, client.id, file)));
        if (thread) await sendMessage(author, thread, body, attachments);
        else if (author !== client)
          thread = await openThreadWith(author, client, { subject, body });
        else thread = await openThread(author, { type, subject, body, attachments });

        if (author === client || !unread) await readThread(client, thread);
        if (closed && index === lines.length - 1)
          await setThreadStatus(people.staff, thread, 'closed');
      },
    }));
  });
