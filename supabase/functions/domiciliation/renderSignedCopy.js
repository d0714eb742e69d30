import { formatDate, formatTime } from '../_shared/format.js';
import { Writer } from '../_shared/pdf/Writer.js';
import { legalLineOf, writeLetterhead } from '../_shared/pdf/letterhead.js';
import { PAGE } from '../_shared/pdf/look.js';
import { openContract } from './openContract.js';
import { INSET, writeCompany } from './panels.js';

const FRAME = { width: 280, height: 130 };

const writeFact = (writer, label, words) =>
  writer.row([{ texts: [[label, 'label'], [words]] }], { after: 12 });

const writeSignature = async (writer, signature) => {
  const [drawing] = await writer.pdf.embedPdf(signature);
  const { width, height } = drawing.scale(
    Math.min(
      1,
      (FRAME.width - 2 * INSET) / drawing.width,
      (FRAME.height - 2 * INSET) / drawing.height,
    ),
  );
  writer.makeRoom(FRAME.height + 2 * INSET);
  writer.paragraph('SIGNATURE', 'label', 4);
  writer.box({ ...FRAME, color: 'tint' });
  writer.page.drawPage(drawing, {
    x: PAGE.margin + (FRAME.width - width) / 2,
    y: PAGE.height - writer.y - (FRAME.height + height) / 2,
    width,
    height,
  });
};

const describeContract = (pageCount) =>
  pageCount
    ? `Le contrat de ${pageCount} ${pageCount > 1 ? 'pages' : 'page'} qui précède cette page.`
    : 'Le contrat conservé à part, trop lourd pour être joint, que son empreinte identifie.';

/**
 * The contract as staff uploaded it, followed by a page with the evidence of its signing. Release
 * 1.0.0 approved contracts too heavy for that: theirs is the page alone.
 */
export const renderSignedCopy = async ({ file, centre, contract, signature }) => {
  const writer = await Writer.open(
    `Contrat de domiciliation signé, ${file.legal_name}`,
    await openContract(file.contract_pdf_key, contract).catch(() => null),
  );
  writeLetterhead(writer, centre, 'Page de signature', [['Contrat de domiciliation', 'strong']]);
  writeCompany(writer, file);
  writeFact(writer, 'DOCUMENT SIGNÉ', describeContract(writer.pdf.getPageCount() - 1));
  writeFact(writer, 'EMPREINTE SHA-256 DU CONTRAT ORIGINAL', file.contract_sha256);
  writeFact(writer, 'SIGNATAIRE', `${file.signer_name}, depuis le compte ${file.signer_email}`);
  writeFact(
    writer,
    'DATE DE LA SIGNATURE',
    `${formatDate(file.signed_at)} à ${formatTime(file.signed_at)}, heure de La Réunion (UTC+4)`,
  );
  writeFact(writer, 'CONSENTEMENT DONNÉ', file.consent_text);
  await writeSignature(writer, signature);
  return writer.finish(legalLineOf(centre), 'Page de signature');
};
