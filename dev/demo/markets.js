const RULES =
  'Installation dès 7 h, véhicules sortis à 8 h 30. Le stand reste tenu jusqu’à la fermeture. Ni gaz, ni sacs en plastique. Chacun repart avec ses déchets.';

/**
 * Days count from today. In a plan, a letter is a kind of stall, a sign is a landmark and a space
 * is an aisle.
 */
export const MARKETS = {
  past: {
    title: 'Marché des artisans péi',
    description: 'Deux jours consacrés au fait-main de l’île, dans la cour du centre.',
    days: [-24, -23],
    deadline: -32,
    plan: ['MM MM', 'SS SS', 'MM MM'],
  },
  makers: {
    title: 'Marché des créateurs',
    description:
      'Le rendez-vous des marques réunionnaises, sous la varangue et dans la cour. Chaque stand dispose d’une table et de deux chaises.',
    hours: '9 h – 18 h',
    rules: RULES,
    days: [16, 17],
    deadline: 9,
    plan: [
      '    ###    ',
      'LLMMM MMMLL',
      'MSSSM MSSSM',
      '',
      'MSSSS SSSSM',
      'MSSSS SSSSM',
      '',
      'MSSSM MSSSM',
      'LMMLL LLMML',
      '= >>   !   ',
    ],
  },
  night: {
    title: 'Nuit des saveurs',
    description: 'Samoussas, rhums arrangés et douceurs de l’île.',
    hours: '17 h – 23 h',
    days: [6, 6],
    deadline: 1,
    plan: ['MSSM', 'S##S', 'MSSM', ' >> '],
  },
  fair: {
    title: 'Grande foire des producteurs, artisans et jeunes marques de l’océan Indien',
    description: 'Quatre cents stands sur le front de mer du Barachois.',
    hours: '10 h – 20 h, nocturne le samedi jusqu’à 23 h',
    rules: RULES,
    requires: ['registration_extract', 'liability_insurance'],
    days: [58, 61],
    deadline: 44,
    grid: { p_rows: 20, p_cols: 20, p_aisle_every: 4 },
  },
  unplanned: {
    title: 'Salon du bien-être',
    description: '',
    days: [85, 86],
    deadline: 70,
  },
  full: {
    title: 'Grand bazar de la varangue',
    description: 'Le plus couru de nos marchés, avec un concert de maloya chaque soir.',
    hours: '9 h – 21 h',
    rules: RULES,
    days: [30, 31],
    deadline: 23,
    plan: [
      '   ##     ',
      'LMMMM MMMML',
      'MSSSS SSSSM',
      '',
      'MSSSS SSSSM',
      'MSSSS SSSSM',
      '',
      'LMMML LMMML',
      '>>  =   !  ',
    ],
  },
  today: {
    title: 'Matinée des producteurs',
    description: 'Fruits, fleurs et bocaux des Hauts.',
    hours: '7 h – 13 h',
    days: [0, 1],
    deadline: -2,
    plan: ['SS SS', 'MM MM', ' >   '],
  },
  postponed: {
    title: 'Brocante de la cour',
    description: 'Vaisselle, vinyles et meubles créoles.',
    hours: '8 h – 16 h',
    rules: RULES,
    days: [3, 3],
    deadline: -1,
    plan: ['SSM MS', 'SSM MS', '= >  !'],
  },
  cancelled: {
    title: 'Marché de la plage',
    description: '',
    days: [4, 4],
    deadline: -1,
    plan: ['SSSS'],
  },
};

export const LANDMARKS = { '>': 'entrance', '#': 'stage', '=': 'toilets', '!': 'power' };

export const STALLS = {
  S: { p_width_m: 2, p_depth_m: 2, p_price_cents: 4500 },
  M: { p_width_m: 3, p_depth_m: 2, p_price_cents: 6000 },
  L: { p_width_m: 4, p_depth_m: 2.5, p_price_cents: 9500 },
};

/** Brand, category and description, by login or else by the name of an exhibitor to create. */
export const BRANDS = {
  client: [
    'Atelier Vacoa',
    'Artisanat',
    'Bertels, paniers et chapeaux en vacoa, tressés à la main à Sainte-Clotilde.',
  ],
  longName: [
    'Compagnie Réunionnaise des Épices, Vanilles et Parfums de l’Océan Indien',
    'Épicerie fine, vanille Bourbon et huiles essentielles de géranium',
    'Depuis quatre générations, notre famille cultive, échaude et affine la vanille Bourbon à Sainte-Suzanne. Nous présenterons nos gousses givrées, le curcuma de la Plaine des Grègues et nos huiles essentielles, avec une dégustation commentée toutes les heures.',
  ],
  yanis: ['Piton Prints', 'Art', 'Affiches des cirques et des pitons, imprimées à Saint-Pierre.'],
  elodie: ['Perles de Lave', 'Bijoux', 'Bijoux en pierre de lave et en argent recyclé.'],
  samuel: ['Carnets des Alizés', 'Papeterie', 'Carnets reliés en papier de bagasse.'],
  'Maëva Técher': ['Savons des Hauts', 'Beauté', 'Savons à froid au géranium rosat.'],
  'Loïc Dijoux': ['Miel de Cilaos', 'Gourmandises', 'Miels de letchi et de baies roses.'],
  'Anaïs Rivière': ['Kaz Kréol', 'Décoration', 'Lambrequins et luminaires en tôle découpée.'],
  'Jérôme Lebon': ['Jardin Bourbon', 'Plantes', 'Orchidées et plantes endémiques.'],
  'Sandrine Virama': ['Lagon Wear', 'Mode', 'Paréos teints à la main.'],
  'Fabrice Maillot': ['Bois de Tamarin', 'Artisanat', 'Pilons et planches en bois de l’île.'],
};
