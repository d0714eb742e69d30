import { formatDate } from '../_shared/format.js';
import { Writer } from '../_shared/pdf/Writer.js';
import { legalLineOf, writeLetterhead } from '../_shared/pdf/letterhead.js';
import { registrationOf, writeCompany, writePanel } from './panels.js';

export const renderCertificate = async ({ file, centre, today }) => {
  const host = [
    centre.legal_name,
    centre.legal_form,
    registrationOf(centre.siret),
    centre.approval_number && `titulaire de l’agrément préfectoral n° ${centre.approval_number}`,
  ].filter(Boolean);
  const term = file.ends_on
    ? `qui prend fin le ${formatDate(file.ends_on)}`
    : 'renouvelable par tacite reconduction';

  const writer = await Writer.open(`Attestation de domiciliation, ${file.legal_name}`);
  writeLetterhead(writer, centre, 'Attestation de domiciliation', [
    [`Établie le ${formatDate(today)}`, 'muted'],
  ]);
  writer.paragraph(
    `${host.join(', ')}, atteste que l’entreprise désignée ci-dessous :`,
    'body',
    14,
  );
  writeCompany(writer, file);
  writer.paragraph('est domiciliée dans ses locaux, à l’adresse suivante :', 'body', 14);
  writePanel(writer, [
    ['ADRESSE DE DOMICILIATION', 'label'],
    [centre.address, 'name'],
  ]);
  writer.paragraph(
    `en vertu d’un contrat de domiciliation en vigueur depuis le ${formatDate(file.activated_on)}, ${term}.`,
  );
  writer.paragraph('Attestation délivrée pour servir et valoir ce que de droit.', 'body', 28);
  writer.row([
    {
      align: 'right',
      texts: [[`Fait le ${formatDate(today)}`], [`Pour ${centre.legal_name}`, 'strong']],
    },
  ]);
  return writer.finish(legalLineOf(centre), 'Attestation de domiciliation');
};
