import { Buffer } from 'node:buffer';

import fontkit from 'npm:@cantoo/fontkit@2.0.12';
import anyAscii from 'npm:any-ascii@0.3.3';

import robotoRegular from './fonts/robotoRegular.js';

// The bold weight has the same characters.
const IN_FONT = new Set(fontkit.create(Buffer.from(robotoRegular, 'base64')).characterSet);

const INVISIBLE = /[\p{C}\p{Default_Ignorable_Code_Point}\uFFFC\uFFFD]/u;
const DECORATION = /[\p{So}\p{Sk}\p{Extended_Pictographic}]/u;

const printed = (character) => {
  if (INVISIBLE.test(character)) return '';
  if (IN_FONT.has(character.codePointAt(0))) return character;
  return DECORATION.test(character.normalize('NFKC')) ? '' : anyAscii(character);
};

/** One line as the font can print it: missing letters are spelled out and decoration is dropped. */
export const printable = (line) =>
  line
    .normalize('NFC')
    .replace(/[^\p{White_Space}!-~]/gu, printed)
    .replace(/\p{White_Space}+/gu, ' ')
    .trim();
