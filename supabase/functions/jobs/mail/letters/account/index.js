import en from './en.js';
import fr from './fr.js';
import letters from './letters.js';

export default { letters, en, fr };
