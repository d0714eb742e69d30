/** Days count from today. A plan's letters name a kind of stall, and its spaces are aisles. */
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
      'Le rendez-vous des marques réunionnaises, de 9 h à 18 h sous la varangue et dans la cour. Chaque stand dispose d’une table, de deux chaises et d’une prise. Joignez votre extrait Kbis.',
    days: [16, 17],
    deadline: 9,
    plan: ['LM MSL', 'MS SSM', '', 'MS SSM', 'LM MSL'],
  },
  night: {
    title: 'Nuit des saveurs',
    description: 'Samoussas, rhums arrangés et douceurs de l’île, de 17 h à 23 h.',
    days: [6, 6],
    deadline: 1,
    plan: ['MSSM', 'S  S', 'MSSM'],
  },
  fair: {
    title: 'Grande foire des producteurs, artisans et jeunes marques de l’océan Indien',
    description: 'Quatre cents stands sur le front de mer du Barachois.',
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
};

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
